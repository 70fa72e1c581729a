import { addUnitFromTemplate, copySide, duplicateUnit } from '@/domain/board/addUnits';
import type { BoardDocument, Side } from '@/domain/board/types';
import { getUnitBadge } from '@/domain/board/unitBadges';
import { containsPoint } from '@/domain/geometry/bounds';
import { isOverlapping } from '@/domain/rules/overlap';
import { measureEdgeDistance } from '@/domain/rules/range';
import {
  buildDocument,
  buildMarker,
  buildRect,
  buildTerrainPiece,
  buildUnit,
  EDIT_CONTEXT,
} from '@test/builders';

import { buildSkirmish } from '../editSequences';

const TEMPLATE = buildUnit({ id: 'template' });
const LEFT_ZONE = buildMarker({ type: 'deployA', geometry: buildRect(0, 0, 6, 36) });

function addUnits(document: BoardDocument, sides: Side[]) {
  return sides.reduce(
    (result, side) => addUnitFromTemplate(result, TEMPLATE, { side }, EDIT_CONTEXT),
    document,
  );
}

function buildUnits(unitCount: number) {
  return Array.from({ length: unitCount }, (_, index) => buildUnit({ id: `unit-${index}` }));
}

describe('addUnitFromTemplate', () => {
  it('places units on free ground in their zone', () => {
    const document = buildDocument({
      markers: [LEFT_ZONE],
      terrain: [buildTerrainPiece(buildRect(0, 0, 6, 20))],
    });
    const freeCenters = { minX: 1, minY: 21, maxX: 5, maxY: 35 };

    const { units } = addUnits(document, Array(6).fill('A'));

    expect(
      units.filter((unit) => containsPoint(freeCenters, unit) && !isOverlapping(unit, units)),
    ).toHaveLength(6);
  });

  it('places units beside a full zone without overlap', () => {
    const document = buildDocument({ markers: [{ ...LEFT_ZONE, geometry: buildRect(0, 0, 2, 2) }] });

    const { units } = addUnits(document, ['A', 'A', 'A']);

    expect(units.map((unit) => isOverlapping(unit, units))).toEqual([false, false, false]);
  });

  it('faces a unit from its zone toward the centre', () => {
    expect(addUnits(buildDocument({ markers: [LEFT_ZONE] }), ['A']).units[0].facingDeg).toBe(90);
  });

  it('places sides without a zone at opposite edges', () => {
    expect(addUnits(buildDocument(), ['A', 'B']).units).toMatchObject([
      { y: 33, facingDeg: 0 },
      { y: 3, facingDeg: 180 },
    ]);
  });

  it('launches a unit next to the given point', () => {
    const carrier = buildUnit({ x: 25, y: 10 });
    const document = buildDocument({ markers: [LEFT_ZONE], units: [carrier] });

    const { units } = addUnitFromTemplate(
      document,
      TEMPLATE,
      { side: 'A', nearPoint: carrier },
      EDIT_CONTEXT,
    );

    expect(measureEdgeDistance(carrier, units[1])).toBe(1);
  });

  it('numbers names and badges per side', () => {
    const { units } = addUnits(buildDocument(), ['A', 'B', 'A']);

    expect(units.map((unit) => `${getUnitBadge(unit, units)} ${unit.name}`)).toEqual([
      'A1 Lancer',
      'B1 Lancer',
      'A2 Lancer 2',
    ]);
  });

  it('stops at 40 units', () => {
    expect(addUnits(buildDocument({ units: buildUnits(39) }), ['A', 'A']).units).toHaveLength(40);
  });
});

describe('duplicateUnit', () => {
  it('gives the copy a pilot of its own', () => {
    const { units, pilots } = duplicateUnit(buildSkirmish(), 'lancer', EDIT_CONTEXT);

    expect(pilots).toMatchObject([
      { id: 'kestrel' },
      { id: units[2].pilotId, unitId: units[2].id, name: 'Kestrel' },
    ]);
  });
});

describe('copySide', () => {
  it('brings one side and its pilots to the chosen side', () => {
    const result = copySide(buildDocument(), buildSkirmish(), { from: 'A', to: 'B' }, EDIT_CONTEXT);

    expect(result).toMatchObject({ units: [{ name: 'Lancer', side: 'B' }], pilots: [{ name: 'Kestrel' }] });
  });

  it('adds no unit when they do not all fit', () => {
    const document = buildDocument({ units: buildUnits(21) });

    expect(copySide(document, document, { from: 'A', to: 'B' }, EDIT_CONTEXT)).toBe(document);
  });
});
