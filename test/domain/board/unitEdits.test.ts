import {
  deleteUnit,
  isUnitRecorded,
  moveUnit,
  setUnitFacing,
  setUnitProfile,
} from '@/domain/board/unitEdits';
import { endStep } from '@/domain/timeline/recordStep';
import { buildUnit } from '@test/builders';

import { applyPlayEdits, buildSkirmish, launchWasp, moveLancer } from '../editSequences';

describe('moveUnit', () => {
  it('keeps the whole base on the board', () => {
    expect(moveUnit(buildSkirmish(), 'lancer', { x: -5, y: 35.5 }).units[0]).toMatchObject({ x: 1, y: 35 });
  });

  it('stores 3 decimals', () => {
    expect(moveUnit(buildSkirmish(), 'lancer', { x: 10 / 3, y: 20 / 3 }).units[0]).toMatchObject({
      x: 3.333,
      y: 6.667,
    });
  });
});

describe('setUnitFacing', () => {
  it.each([
    [-90, 270],
    [360, 0],
    [-360, 0],
    [359.9999, 0],
    [375, 15],
  ])('stores %p° as %p°', (facingDeg, expected) => {
    expect(setUnitFacing(buildSkirmish(), 'lancer', facingDeg).units[0].facingDeg).toBe(expected);
  });
});

describe('setUnitProfile', () => {
  it('changes the values and side but not the type', () => {
    const result = setUnitProfile(buildSkirmish(), 'lancer', buildUnit({ type: 'drone', moveIn: 3 }), 'B');

    expect(result.units[0]).toMatchObject({ type: 'mech', moveIn: 3, side: 'B', pilotId: 'kestrel' });
  });
});

describe('deleteUnit', () => {
  it('removes the unit, its pilot and its history', () => {
    const document = applyPlayEdits(buildSkirmish(), moveLancer(9, 22), endStep);

    expect(deleteUnit(document, 'lancer')).toMatchObject({
      units: [{ id: 'bulwark' }],
      pilots: [],
      snapshots: [{ units: [{ unitId: 'bulwark' }] }, { units: [] }],
    });
  });
});

describe('isUnitRecorded', () => {
  it('is false while only the deployment is recorded', () => {
    expect(isUnitRecorded(applyPlayEdits(buildSkirmish(), moveLancer(9, 22)), 'lancer')).toBe(false);
  });

  it('is true for the units present in a recorded step', () => {
    const document = applyPlayEdits(buildSkirmish(), endStep, launchWasp);

    expect(document.units.map(({ id }) => isUnitRecorded(document, id))).toEqual([true, true, false]);
  });
});
