import type { BoardSize, HeightClass } from '../board/types';
import type { Geometry } from '../geometry/outline';
import type { Point } from '../geometry/point';
import { createCircle, createPolygon, createRect } from '../geometry/transform';

export const MISSION_IDS = ['refinery', 'relayStation', 'canyonPass', 'dockyard'] as const;
export type MissionId = (typeof MISSION_IDS)[number];

export type MissionTerm =
  | 'objective'
  | 'hangar'
  | 'silo'
  | 'pipeline'
  | 'rubble'
  | 'barrier'
  | 'pump'
  | 'tower'
  | 'bunker'
  | 'wall'
  | 'crater'
  | 'cliff'
  | 'boulder'
  | 'warehouse'
  | 'container'
  | 'crane';

/** Side A's half of a mission. Rotating it by 180° gives the other half, so both sides have the same ground. */
interface MissionHalf {
  size: BoardSize;
  zone: Geometry;
  objectives: Point[];
  terrain: [term: MissionTerm, heightClass: HeightClass, geometry: Geometry][];
}

function toPoints(...coordinates: [x: number, y: number][]): Point[] {
  return coordinates.map(([x, y]) => ({ x, y }));
}

export const MISSIONS: Record<MissionId, MissionHalf> = {
  refinery: {
    size: { widthIn: 36, heightIn: 36 },
    zone: createRect(0, 31, 36, 5),
    objectives: toPoints([18, 18], [32, 20.5]),
    terrain: [
      ['hangar', 'tall', createRect(24, 22, 7, 4)],
      ['silo', 'tall', createCircle(9, 25.5, 2.25)],
      ['pipeline', 'medium', createRect(15, 22.25, 5, 1.5, 340)],
      ['pump', 'medium', createRect(2.5, 26, 1.5, 3)],
      ['barrier', 'low', createRect(15.5, 27.5, 5, 1)],
      ['rubble', 'low', createPolygon(toPoints([2, 19], [5.5, 17.5], [7.5, 20], [6.5, 22], [2.5, 22]))],
    ],
  },
  relayStation: {
    size: { widthIn: 36, heightIn: 36 },
    zone: createPolygon(toPoints([0, 20], [16, 36], [0, 36])),
    objectives: toPoints([28, 28], [14, 22]),
    terrain: [
      ['tower', 'tall', createCircle(18, 18, 3)],
      ['bunker', 'tall', createRect(3, 12, 6, 4)],
      ['wall', 'medium', createPolygon(toPoints([17, 26], [23, 26], [23, 31], [22, 31], [22, 27], [17, 27]))],
      ['wall', 'medium', createRect(22, 22.5, 4, 1, 315)],
      ['barrier', 'low', createRect(8, 24, 5, 1, 45)],
      ['crater', 'low', createCircle(32, 32, 2.25)],
    ],
  },
  canyonPass: {
    size: { widthIn: 48, heightIn: 36 },
    zone: createRect(0, 0, 6, 36),
    objectives: toPoints([24, 18], [24, 33]),
    terrain: [
      [
        'cliff',
        'tall',
        createPolygon(toPoints([15, 25], [19, 22.5], [26, 23], [31, 25.5], [29, 29], [22, 29.5], [17, 28.5])),
      ],
      ['cliff', 'tall', createPolygon(toPoints([8, 0], [16, 0], [14.5, 3.5], [10, 5]))],
      ['boulder', 'medium', createCircle(15, 17, 1.75)],
      ['boulder', 'medium', createPolygon(toPoints([9, 30], [11.5, 29], [13, 31.5], [10.5, 33]))],
      ['rubble', 'low', createPolygon(toPoints([8.5, 9.5], [12, 8.5], [13.5, 11.5], [10, 13.5]))],
      ['barrier', 'low', createRect(9, 20, 1, 5, 10)],
    ],
  },
  dockyard: {
    size: { widthIn: 36, heightIn: 48 },
    zone: createRect(0, 42, 36, 6),
    objectives: toPoints([4.5, 24], [19.5, 31.5]),
    terrain: [
      ['crane', 'tall', createRect(15, 22.5, 6, 3)],
      ['warehouse', 'tall', createRect(3, 30, 9, 6)],
      ['container', 'medium', createRect(24, 27, 3, 6)],
      ['container', 'medium', createRect(27, 36, 6, 3)],
      ['barrier', 'low', createRect(15, 36, 6, 1)],
      ['rubble', 'low', createRect(30, 30, 3, 3)],
    ],
  },
};
