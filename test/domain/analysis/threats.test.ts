import { completeJob } from '@/domain/analysis/job';
import type { ThreatMode } from '@/domain/analysis/threatMap';
import { findThreats } from '@/domain/analysis/threats';
import type { Base, Unit } from '@/domain/board/types';
import type { Geometry } from '@/domain/geometry/outline';
import { buildEnemy, buildRect, buildTerrainPiece } from '@test/builders';

import { BOARD } from './reference';

/** Its edge distance to an enemy at (x, 18) is x - 8. By default, that enemy has range 12 and move 8. */
const TARGET: Base = { x: 6, y: 18, baseRadiusIn: 1 };

function isThreatened(mode: ThreatMode, enemy: Partial<Unit>, ...shapes: Geometry[]): boolean {
  const terrain = shapes.map(buildTerrainPiece);
  const job = findThreats({ board: BOARD, terrain, enemies: [buildEnemy(enemy)], target: TARGET, mode });
  return completeJob(job).length > 0;
}

describe('findThreats now', () => {
  it('includes an enemy at exactly its maximum range', () => {
    expect(isThreatened('now', { x: 20 })).toBe(true);
  });

  it('excludes an enemy 0.001 in out of range', () => {
    expect(isThreatened('now', { x: 20.001 })).toBe(false);
  });

  it('includes an enemy with partial sight', () => {
    expect(isThreatened('now', { x: 20 }, buildRect(12, 10, 13, 18.9))).toBe(true);
  });

  it('excludes an enemy that stands wholly inside terrain', () => {
    expect(isThreatened('now', { x: 20 }, buildRect(17, 15, 23, 21))).toBe(false);
  });

  it('excludes a destroyed enemy', () => {
    expect(isThreatened('now', { x: 20, destroyed: true })).toBe(false);
  });
});

describe('findThreats after a move', () => {
  it('includes an enemy at exactly its move plus its range', () => {
    expect(isThreatened('afterMove', { x: 28 })).toBe(true);
  });

  it('excludes an enemy 0.001 in farther', () => {
    expect(isThreatened('afterMove', { x: 28.001 })).toBe(false);
  });

  it('leaves an enemy with move 0 where it stands', () => {
    expect(isThreatened('afterMove', { x: 20.001, moveIn: 0 })).toBe(false);
  });

  it('includes an enemy that can move sideways to see past a wall', () => {
    expect(isThreatened('afterMove', { x: 18, moveIn: 3 }, buildRect(14, 16, 15, 20))).toBe(true);
  });

  it('includes an enemy that can leave the terrain it stands in', () => {
    expect(isThreatened('afterMove', { x: 20 }, buildRect(17, 15, 23, 21))).toBe(true);
  });

  it('lets the move cross terrain', () => {
    expect(isThreatened('afterMove', { x: 24 }, buildRect(20, 0, 21, 36))).toBe(true);
  });

  it('does not end the move with part of the base in blocking terrain', () => {
    expect(isThreatened('afterMove', { x: 24 }, buildRect(16.5, 0, 21, 36))).toBe(false);
  });

  it('lets an enemy retreat to its minimum range', () => {
    expect(isThreatened('afterMove', { x: 12, ranges: [{ label: '', minIn: 10, maxIn: 20 }] })).toBe(true);
  });

  it('does not let an enemy retreat off the board', () => {
    expect(isThreatened('afterMove', { x: 35, ranges: [{ label: '', minIn: 30, maxIn: 40 }] })).toBe(false);
  });

  it('includes an enemy that already touches a target inside terrain', () => {
    expect(isThreatened('afterMove', { x: 8 }, buildRect(0, 10, 12, 26))).toBe(true);
  });
});
