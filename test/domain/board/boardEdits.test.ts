import { createDocument, getMinimumBoardSize, updateBoardSettings } from '@/domain/board/boardEdits';
import {
  buildDocument,
  buildMarker,
  buildRect,
  buildSnapshot,
  buildTerrainPiece,
  buildUnit,
  buildUnitState,
  EDIT_CONTEXT,
} from '@test/builders';

const SETTINGS = { name: 'Dock', missionName: '', widthIn: 36, heightIn: 36 };

describe('createDocument', () => {
  it('starts at turn 1 step 1, with an empty mission name as null', () => {
    expect(createDocument(SETTINGS, EDIT_CONTEXT).board).toMatchObject({
      currentTurn: 1,
      currentStep: 1,
      missionName: null,
    });
  });
});

describe('getMinimumBoardSize', () => {
  const units = [buildUnit({ x: 3, y: 3 })];
  const recordedPosition = buildSnapshot({ units: [buildUnitState({ x: 30, y: 25 })] });
  const recordedWaypoint = buildSnapshot({ units: [buildUnitState({ waypoints: [{ x: 20, y: 33 }] })] });

  it.each([
    ['nothing', {}, 12, 12],
    ['a whole base', { units: [buildUnit({ x: 20, y: 18, baseRadiusIn: 2 })] }, 22, 20],
    ['a recorded position', { units, snapshots: [recordedPosition] }, 31, 26],
    ['a recorded waypoint', { units, snapshots: [recordedWaypoint] }, 21, 34],
    ['a rotated piece', { terrain: [buildTerrainPiece({ rotationDeg: 90 })] }, 24, 19],
    ['a marker', { markers: [buildMarker()] }, 19, 19],
    ['an overhanging piece', { terrain: [buildTerrainPiece(buildRect(30, 0, 50, 5))] }, 36, 12],
  ])('fits %s', (_, content, widthIn, heightIn) => {
    expect(getMinimumBoardSize(buildDocument(content))).toEqual({ widthIn, heightIn });
  });
});

describe('updateBoardSettings', () => {
  const document = buildDocument({ units: [buildUnit({ x: 20, y: 18 })] });

  it('shrinks to the minimum size and moves nothing', () => {
    const result = updateBoardSettings(document, { ...SETTINGS, widthIn: 21, heightIn: 19 });

    expect(result).toMatchObject({ board: { widthIn: 21, heightIn: 19 }, units: document.units });
  });

  it.each([{ widthIn: 20.999 }, { heightIn: 18.999 }])('refuses %j, which cuts off a base', (size) => {
    expect(updateBoardSettings(document, { ...SETTINGS, ...size })).toBe(document);
  });
});
