import type { BoardDocument, MatchMeta } from '@/domain/board/types';
import {
  buildDocument,
  buildEnemy,
  buildMatchMeta,
  buildPilot,
  buildRect,
  buildSnapshot,
  buildTerrainPiece,
  buildUnit,
  buildUnitState,
} from '@test/builders';

export const LANCER_START = { x: 6, y: 18 };
export const BULWARK_START = { x: 30, y: 18 };

/** Lancer (side A, move 8, a 0–12 in rifle) and Bulwark (side B), with a tall wall from (17, 12) to (19, 24). */
export const DUEL_BOARD = buildDocument({
  name: 'Duel',
  terrain: [buildTerrainPiece()],
  units: [buildUnit(LANCER_START), buildEnemy(BULWARK_START)],
});

/** Lancer has the pilot Kestrel, whose dial reads Swift 2, Melee 4 and Fire 7. */
export const PILOTED_BOARD = buildDocument({
  units: [buildUnit({ pilotId: 'kestrel' }), buildEnemy()],
  pilots: [buildPilot()],
});

/** 60 pieces of 2×2 in, the first centred on (4, 4), and 40 units, the first at (3, 24), on a 3 in grid. */
export const LIMIT_BOARD = buildDocument({
  terrain: Array.from({ length: 60 }, (_, index) => {
    const left = 3 + 3 * (index % 10);
    const top = 3 + 3 * Math.floor(index / 10);
    return buildTerrainPiece({
      id: `piece-${index}`,
      label: '',
      heightClass: 'medium',
      ...buildRect(left, top, left + 2, top + 2),
    });
  }),
  units: Array.from({ length: 40 }, (_, index) =>
    buildUnit({
      id: `unit-${index}`,
      side: index < 20 ? 'A' : 'B',
      x: 3 + 3 * (index % 10),
      y: 24 + 3 * Math.floor(index / 10),
    }),
  ),
});

/**
 * Turn 1 step 1 moves Lancer from x = 6 to 10. Step 2 launches Wasp and has a note.
 * Turn 2 step 1 turns Lancer's dial and destroys Bulwark.
 */
export const RECORDED_GAME = buildDocument({
  name: 'Ambush',
  currentTurn: 2,
  currentStep: 2,
  terrain: [buildTerrainPiece()],
  units: [
    buildUnit({ x: 10, pilotId: 'kestrel' }),
    buildEnemy({ destroyed: true }),
    buildUnit({ id: 'wasp', name: 'Wasp', type: 'drone', x: 10, y: 24 }),
  ],
  pilots: [buildPilot({ currentDialIndex: 2 })],
  snapshots: [
    buildSnapshot({
      units: [buildUnitState({ dialIndex: 0 }), buildUnitState({ unitId: 'bulwark', x: 30 })],
    }),
    buildSnapshot({ turn: 1, step: 1, units: [buildUnitState({ x: 10, dialIndex: 0 })] }),
    buildSnapshot({
      turn: 1,
      step: 2,
      note: 'Launched too early',
      units: [buildUnitState({ unitId: 'wasp', x: 10, y: 24 })],
    }),
    buildSnapshot({
      turn: 2,
      step: 1,
      units: [
        buildUnitState({ x: 10, dialIndex: 2 }),
        buildUnitState({ unitId: 'bulwark', x: 30, destroyed: true }),
      ],
    }),
  ],
});

/** Returns `RECORDED_GAME` as a match log whose id is `name` in lower case. */
export function buildMatchLog(name: string, meta: Partial<MatchMeta> = {}): BoardDocument {
  return {
    ...RECORDED_GAME,
    board: { ...RECORDED_GAME.board, id: name.toLowerCase(), name, kind: 'matchLog' },
    meta: buildMatchMeta(meta),
  };
}
