import type { BoardPosition } from '@/domain/board/types';
import { deleteUnit, moveUnit, setUnitDestroyed } from '@/domain/board/unitEdits';
import { buildBlockerIndex } from '@/domain/rules/blockerIndex';
import { INITIAL_INSPECTION, type Inspection } from '@/domain/view/inspection';
import { createInspectedScene } from '@/domain/view/scene';

import { buildSkirmish } from '../editSequences';

const INSPECTION: Inspection = {
  ...INITIAL_INSPECTION,
  selectedId: 'lancer',
  ringUnitIds: ['lancer'],
  sightSourceId: 'lancer',
  sightTargetId: 'bulwark',
  rulerEnds: [
    { point: { x: 6, y: 18 }, unitId: 'lancer' },
    { point: { x: 27, y: 2 }, unitId: null },
  ],
};

function createScene(position: BoardPosition, inspection = INSPECTION) {
  return createInspectedScene(position, inspection, buildBlockerIndex(position.terrain));
}

describe('createInspectedScene', () => {
  it('names the piece that blocks the sight line', () => {
    expect(createScene(buildSkirmish()).sight?.line).toMatchObject({
      status: 'blocked',
      blockerIds: ['wall'],
    });
  });

  it('moves the rings, the sight line and the ruler with their unit', () => {
    const scene = createScene(moveUnit(buildSkirmish(), 'lancer', { x: 30, y: 6 }));

    expect(scene).toMatchObject({
      ringUnits: [{ x: 30, y: 6 }],
      sight: { line: { status: 'clear' } },
      ruler: { distanceIn: 5 },
    });
  });

  it('marks every enemy once the sight tool has a source', () => {
    const scene = createScene(buildSkirmish(), { ...INSPECTION, tool: 'sight', sightTargetId: null });

    expect(scene.sight?.enemyStatuses).toMatchObject([{ unit: { id: 'bulwark' }, status: 'blocked' }]);
  });

  it('has no rings for a destroyed unit', () => {
    expect(createScene(setUnitDestroyed(buildSkirmish(), 'lancer', true)).ringUnits).toEqual([]);
  });

  it('ignores the id of an absent unit', () => {
    expect(createScene(deleteUnit(buildSkirmish(), 'lancer'))).toMatchObject({
      selectedUnit: null,
      ringUnits: [],
      sight: null,
    });
  });
});
