import type { Unit } from '@/domain/board/types';
import {
  chooseTool,
  closeTool,
  focusUnit,
  INITIAL_INSPECTION,
  tapBackground,
  tapUnit,
  toggleThreatMap,
  type BoardTool,
} from '@/domain/view/inspection';
import { buildEnemy, buildUnit } from '@test/builders';

const UNITS = [buildUnit(), buildUnit({ id: 'ally' }), buildEnemy(), buildEnemy({ id: 'wasp' })];
const [lancer, ally, bulwark, wasp] = UNITS;
const POINT = { x: 3, y: 4 };

function tapUnits(tool: BoardTool, ...tappedUnits: Unit[]) {
  return tappedUnits.reduce(
    (result, unit) => tapUnit(result, unit, UNITS),
    chooseTool(INITIAL_INSPECTION, tool),
  );
}

describe('the Move tool', () => {
  it('toggles the rings of each tapped unit', () => {
    expect(tapUnits('move', lancer, bulwark, wasp, lancer).ringUnitIds).toEqual(['bulwark', 'wasp']);
  });

  it('selects a tapped piece', () => {
    expect(tapBackground(tapUnits('move', lancer), POINT, 'wall').selectedId).toBe('wall');
  });

  it('keeps a finished sight line', () => {
    expect(chooseTool(tapUnits('sight', lancer, bulwark), 'move').sightTargetId).toBe('bulwark');
  });

  it('drops a sight source without a target', () => {
    expect(chooseTool(tapUnits('sight', lancer), 'move').sightSourceId).toBeNull();
  });
});

describe('the sight tool', () => {
  it.each([
    ['takes a source, then a target', [lancer, bulwark], 'lancer', 'bulwark'],
    ['does not target the source', [lancer, lancer], 'lancer', null],
    ['retargets to another enemy', [lancer, bulwark, wasp], 'lancer', 'wasp'],
    ['starts a new line from an ally', [lancer, bulwark, ally], 'ally', null],
  ])('%s', (_, tappedUnits, sightSourceId, sightTargetId) => {
    expect(tapUnits('sight', ...tappedUnits)).toMatchObject({ sightSourceId, sightTargetId });
  });

  it('clears its line when closed', () => {
    expect(closeTool(tapUnits('sight', lancer, bulwark))).toMatchObject({
      tool: 'move',
      sightSourceId: null,
    });
  });

  it('gives way to the threat map', () => {
    expect(toggleThreatMap(tapUnits('sight', lancer))).toMatchObject({ tool: 'move', isThreatShown: true });
  });
});

describe('the ruler', () => {
  it('joins a base and a point', () => {
    expect(tapBackground(tapUnits('ruler', lancer), POINT, null).rulerEnds).toMatchObject([
      { unitId: 'lancer' },
      { point: POINT },
    ]);
  });

  it('starts again at the third tap', () => {
    expect(tapUnits('ruler', lancer, bulwark, wasp).rulerEnds).toMatchObject([{ unitId: 'wasp' }]);
  });
});

describe('focusUnit', () => {
  it('selects the unit and shows only its rings', () => {
    expect(focusUnit(tapUnits('move', lancer), 'wasp')).toMatchObject({
      selectedId: 'wasp',
      ringUnitIds: ['wasp'],
    });
  });
});
