import { computeDeploymentReport, type DeploymentReport } from '@/domain/analysis/deploymentReport';
import { completeJob } from '@/domain/analysis/job';
import type { BoardPosition, Marker } from '@/domain/board/types';
import type { Geometry } from '@/domain/geometry/outline';
import { buildBlockerIndex } from '@/domain/rules/blockerIndex';
import { buildCircle, buildDocument, buildEnemy, buildMarker, buildRect, buildUnit } from '@test/builders';

import { generateScene, isThreat } from './reference';

function computeReport(overrides: Partial<BoardPosition>, isDeployment = true): DeploymentReport {
  return completeJob(computeDeploymentReport({ ...buildDocument(), ...overrides }, isDeployment));
}

function buildZone(geometry: Geometry): Marker {
  return buildMarker({ type: 'deployA', geometry });
}

describe('targets and threats', () => {
  // Their edge distances to Lancer are 10, 16 and 26 in. Every unit has range 12 and move 8.
  const units = [
    buildUnit(),
    buildEnemy({ id: 'near', x: 18 }),
    buildEnemy({ id: 'middle', x: 24 }),
    buildEnemy({ id: 'far', x: 34 }),
  ];

  it('lists the enemies that a unit can attack', () => {
    expect(computeReport({ units }).units[0].targetIds).toEqual(['near']);
  });

  it('lists the threats now', () => {
    expect(computeReport({ units }).units[0].threatNowIds).toEqual(['near']);
  });

  it('includes the threats now among those after a move', () => {
    expect(computeReport({ units }).units[0].threatAfterMoveIds).toEqual(['near', 'middle']);
  });

  it('counts the threatened units of a side', () => {
    expect(computeReport({ units }).sides.B).toMatchObject({
      unitCount: 3,
      threatenedNowCount: 1,
      threatenedAfterMoveCount: 2,
    });
  });

  it('counts a target of two units once', () => {
    const report = computeReport({ units: [...units, buildUnit({ id: 'ally', y: 21 })] });

    expect(report.sides.A.targetCount).toBe(1);
  });

  it('leaves out destroyed units', () => {
    const report = computeReport({ units: [buildUnit(), buildEnemy({ x: 12, destroyed: true })] });

    expect(report.units).toMatchObject([{ targetIds: [], threatAfterMoveIds: [] }]);
  });

  it.each([1, 2, 3])('lists exact targets among bases of several radii with seed %i', (seed) => {
    const { terrain, enemies } = generateScene(seed);
    const sideA = enemies.map((unit, index) => buildUnit({ ...unit, id: `a-${index}`, side: 'A' }));
    const sideB = generateScene(seed + 10).enemies.map((unit, index) => ({ ...unit, id: `b-${index}` }));
    const blockerIndex = buildBlockerIndex(terrain);
    const expectedIds = sideA.map((unit) =>
      sideB.filter((enemy) => isThreat(unit, enemy, blockerIndex)).map((enemy) => enemy.id),
    );

    const report = computeReport({ terrain, units: [...sideA, ...sideB] });

    expect(report.units.slice(0, sideA.length).map(({ targetIds }) => targetIds)).toEqual(expectedIds);
  });
});

describe('objectives', () => {
  // A move of 8 in brings the edge of Lancer's base to x = 15.
  const markers = [
    buildMarker({ id: 'touched', geometry: buildCircle(16, 18, 1) }),
    buildMarker({ id: 'beyond', geometry: buildCircle(16.001, 18, 1) }),
    buildZone(buildRect(0, 0, 12, 36)),
  ];

  it('lists the objectives that the base can touch after one move', () => {
    expect(computeReport({ markers, units: [buildUnit()] }).units[0].objectiveIds).toEqual(['touched']);
  });

  it('counts an objective that two units reach once', () => {
    const report = computeReport({ markers, units: [buildUnit(), buildUnit({ id: 'ally', x: 10 })] });

    expect(report.sides.A.objectiveCount).toBe(2);
  });
});

describe('deployment zones', () => {
  // Lancer's base spans x = 5 to 7.
  const units = [buildUnit()];

  it.each<[string, boolean, Geometry[]]>([
    ['touches the edge of its zone from inside', false, [buildRect(0, 0, 7, 36)]],
    ['overhangs its zone', true, [buildRect(0, 0, 6.999, 36)]],
    ['straddles two adjacent zones', false, [buildRect(0, 0, 6, 36), buildRect(6, 0, 12, 36)]],
    ['straddles a gap between two zones', true, [buildRect(0, 0, 6.2, 36), buildRect(6.3, 0, 12, 36)]],
    ['has no zone', false, []],
  ])('reports a base that %s with isOutsideZone %s', (_, expected, zones) => {
    expect(computeReport({ units, markers: zones.map(buildZone) }).units[0].isOutsideZone).toBe(expected);
  });

  it("does not accept the other side's zone", () => {
    const markers = [
      buildZone(buildRect(24, 0, 36, 36)),
      buildMarker({ type: 'deployB', geometry: buildRect(0, 0, 12, 36) }),
    ];

    expect(computeReport({ units, markers }).sides.A.outsideZoneCount).toBe(1);
  });

  it('ignores zones after the deployment', () => {
    const report = computeReport({ units, markers: [buildZone(buildRect(24, 0, 36, 36))] }, false);

    expect(report.units[0].isOutsideZone).toBe(false);
  });
});
