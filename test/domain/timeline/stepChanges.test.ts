import { setDialIndex } from '@/domain/board/pilotEdits';
import { setTerrainDestroyed } from '@/domain/board/shapeEdits';
import type { DocumentEdit } from '@/domain/board/types';
import { setUnitDestroyed, setUnitFacing } from '@/domain/board/unitEdits';
import { pinWaypoint } from '@/domain/timeline/moves';
import { endStep } from '@/domain/timeline/recordStep';
import { getRecordedStep, getTransitionPaths } from '@/domain/timeline/stepChanges';

import { applyPlayEdits, buildSkirmish, launchWasp, moveLancer } from '../editSequences';

const destroyBulwark: DocumentEdit = (document) => setUnitDestroyed(document, 'bulwark', true);
const destroyWall: DocumentEdit = (document) => setTerrainDestroyed(document, 'wall', true);

const WAYPOINT_PATH = [
  { x: 6, y: 18 },
  { x: 9, y: 18 },
  { x: 9, y: 22 },
];
const waypointMatch = applyPlayEdits(
  buildSkirmish(),
  moveLancer(9, 18),
  (document) => pinWaypoint(document, 'lancer'),
  moveLancer(9, 22),
  endStep,
  endStep,
);

describe('getRecordedStep', () => {
  it.each<[string, DocumentEdit, object]>([
    ['moved', moveLancer(9, 22), { distanceIn: 5 }],
    ['turned', (document) => setUnitFacing(document, 'lancer', 90), { unit: { facingDeg: 90 } }],
    ['dialSet', (document) => setDialIndex(document, 'kestrel', 2), { dialStep: { value: 7 } }],
    ['launched', launchWasp, { unit: { name: 'Wasp' } }],
    ['destroyed', destroyBulwark, { unit: { id: 'bulwark' } }],
    ['terrainDestroyed', destroyWall, { piece: { id: 'wall' } }],
  ])('reports a %s change', (kind, edit, details) => {
    const document = applyPlayEdits(buildSkirmish(), edit, endStep);

    expect(getRecordedStep(document, 1).changes).toMatchObject([{ kind, ...details }]);
  });

  it('reports restored units and pieces', () => {
    const destroyed = applyPlayEdits(buildSkirmish(), destroyBulwark, destroyWall, endStep);
    const restored = setTerrainDestroyed(setUnitDestroyed(destroyed, 'bulwark', false), 'wall', false);

    const { changes } = getRecordedStep(applyPlayEdits(restored, endStep), 2);

    expect(changes.map(({ kind }) => kind)).toEqual(['restored', 'terrainRestored']);
  });

  it('reports nothing for the deployment', () => {
    expect(getRecordedStep(waypointMatch, 0)).toMatchObject({ moves: [], changes: [] });
  });

  it('does not repeat waypoints in the next step', () => {
    expect(getRecordedStep(waypointMatch, 2)).toMatchObject({ moves: [], changes: [] });
  });

  it('omits a drone from the steps before its launch', () => {
    const document = applyPlayEdits(buildSkirmish(), endStep, launchWasp, endStep);

    const unitCounts = [0, 1, 2].map((index) => getRecordedStep(document, index).position.units.length);

    expect(unitCounts).toEqual([2, 2, 3]);
  });

  it('keeps the identity of unchanged terrain', () => {
    expect(getRecordedStep(waypointMatch, 1).position.terrain).toBe(waypointMatch.terrain);
  });
});

describe('getTransitionPaths', () => {
  it('follows the waypoints forward', () => {
    expect(getTransitionPaths(waypointMatch, 0, 1)).toEqual(new Map([['lancer', WAYPOINT_PATH]]));
  });

  it('follows the waypoints backward', () => {
    expect(getTransitionPaths(waypointMatch, 1, 0).get('lancer')).toEqual([...WAYPOINT_PATH].reverse());
  });

  it('has no path for a jump', () => {
    expect(getTransitionPaths(waypointMatch, 0, 2).size).toBe(0);
  });
});
