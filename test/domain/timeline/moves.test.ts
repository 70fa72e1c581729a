import type { DocumentEdit } from '@/domain/board/types';
import { moveUnit, setUnitFacing } from '@/domain/board/unitEdits';
import { exceedsMove, getOpenMoves, getPinnedPath, pinWaypoint, resetMove } from '@/domain/timeline/moves';
import { endStep } from '@/domain/timeline/recordStep';
import { buildUnit } from '@test/builders';

import { applyPlayEdits, buildSkirmish, launchWasp, moveLancer } from '../editSequences';

const pinLancer: DocumentEdit = (document) => pinWaypoint(document, 'lancer');

describe('getOpenMoves', () => {
  it('measures several drags as one straight line', () => {
    const document = applyPlayEdits(buildSkirmish(), moveLancer(20, 3), moveLancer(9, 22));

    expect(getOpenMoves(document)).toMatchObject([{ unit: { id: 'lancer' }, distanceIn: 5 }]);
  });

  it('measures through pinned waypoints', () => {
    const document = applyPlayEdits(buildSkirmish(), moveLancer(9, 18), pinLancer, moveLancer(9, 22));

    expect(getOpenMoves(document)).toMatchObject([{ distanceIn: 7 }]);
  });

  it('measures from the last snapshot, also when that omits the unit', () => {
    const document = applyPlayEdits(buildSkirmish(), moveLancer(9, 22), endStep, endStep, moveLancer(9, 24));

    expect(getOpenMoves(document)).toMatchObject([{ distanceIn: 2 }]);
  });

  it('has no move for a unit added in this step', () => {
    const launched = applyPlayEdits(buildSkirmish(), launchWasp);

    const document = moveUnit(launched, launched.units[2].id, { x: 3, y: 3 });

    expect(getOpenMoves(document)).toEqual([]);
  });
});

describe('getPinnedPath', () => {
  it('starts at the unit before any snapshot', () => {
    const document = buildSkirmish();

    expect(getPinnedPath(document, document.units[0])).toEqual([{ x: 6, y: 18 }]);
  });

  it('is null for a unit added in this step', () => {
    const document = applyPlayEdits(buildSkirmish(), launchWasp);

    expect(getPinnedPath(document, document.units[2])).toBeNull();
  });
});

describe('pinWaypoint', () => {
  it('pins a point only once', () => {
    const result = applyPlayEdits(buildSkirmish(), pinLancer, moveLancer(9, 18), pinLancer, pinLancer);

    expect(result.units[0].waypoints).toEqual([{ x: 9, y: 18 }]);
  });

  it('stops at 12 waypoints', () => {
    const edits = Array.from({ length: 13 }, (_, index) => [moveLancer(10 + index, 3), pinLancer]).flat();

    const result = applyPlayEdits(buildSkirmish(), ...edits);

    expect(result.units[0].waypoints).toHaveLength(12);
  });
});

describe('resetMove', () => {
  it('restores the position and facing and drops the waypoints', () => {
    const moved = applyPlayEdits(buildSkirmish(), moveLancer(9, 18), pinLancer, moveLancer(9, 22));

    const result = resetMove(setUnitFacing(moved, 'lancer', 90), 'lancer');

    expect(result.units).toEqual(buildSkirmish().units);
  });

  it('changes no key of a unit that has not moved', () => {
    const document = applyPlayEdits(buildSkirmish(), endStep);

    expect(resetMove(document, 'lancer')).toStrictEqual(document);
  });
});

describe('exceedsMove', () => {
  it.each([
    [8, false],
    [8.0000005, false],
    [8.001, true],
  ])('for %p in of 8 in is %p', (distanceIn, expected) => {
    expect(exceedsMove(distanceIn, buildUnit({ moveIn: 8 }))).toBe(expected);
  });
});
