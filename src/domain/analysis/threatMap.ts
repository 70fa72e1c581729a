import { buildAttacker } from './attacker';
import { traceContours } from './contours';
import { mapJobs, scaleProgress, type AnalysisJob } from './job';
import { MAX_THREAT_COUNT, probeBoard } from './probing';
import { expandRing, simplifyRing } from './rings';
import type { SampleGrid } from './sampleGrid';
import type { BoardSize, TerrainPiece, Unit } from '../board/types';
import type { Point } from '../geometry/point';
import { buildBlockerIndex } from '../rules/blockerIndex';

export type ThreatMode = 'now' | 'afterMove';

export interface ThreatMapInput {
  board: BoardSize;
  terrain: TerrainPiece[];
  enemies: Unit[];
  /** The base radius of the threatened unit. */
  baseRadiusIn: number;
  mode: ThreatMode;
}

export interface ThreatMap {
  /**
   * The even-odd fill of the rings in `levels[n]` is the area that at least `n + 1` enemies threaten. The
   * last point of a ring connects to its first, which is not repeated.
   */
  levels: Point[][][];
}

const LEVEL_MIN_COUNTS = Array.from({ length: MAX_THREAT_COUNT }, (_, index) => index + 1);

/** In cells. Slightly above the error of a boundary point, so that a straight edge becomes one line. */
const SIMPLIFY_TOLERANCE = 0.04;

const PROGRESS_AFTER_INDEXING = 0.2;
const PROGRESS_AFTER_PROBING = 0.45;

/** Returns traced `rings` in the form that is drawn. */
function* finishRings(rings: Point[][], grid: SampleGrid, mode: ThreatMode): AnalysisJob<Point[][]> {
  const toleranceIn = grid.cellSizeIn * SIMPLIFY_TOLERANCE;
  const finishedRings: Point[][] = [];
  for (const ring of rings) {
    // The margin keeps 'afterMove' around 'now' on a shared edge, which the two simplify differently.
    const expanded = mode === 'afterMove' ? yield* expandRing(ring, 2 * toleranceIn, grid.board) : ring;
    const simplified = yield* simplifyRing(expanded, toleranceIn);
    if (simplified.length >= 3) finishedRings.push(simplified);
  }
  return finishedRings;
}

/** Maps the positions at which a base of `input.baseRadiusIn` is in range and sight of 1, 2 and 3+ enemies. */
export function* computeThreatMap(input: ThreatMapInput): AnalysisJob<ThreatMap> {
  const { board, terrain, enemies, baseRadiusIn, mode } = input;
  const blockerIndex = buildBlockerIndex(terrain);

  const options = { board, blockerIndex, targetRadiusIn: baseRadiusIn, canMove: mode === 'afterMove' };
  const activeEnemies = enemies.filter((enemy) => !enemy.destroyed);
  const indexing = mapJobs(activeEnemies, (enemy) => buildAttacker(enemy, options));
  const attackers = yield* scaleProgress(indexing, 0, PROGRESS_AFTER_INDEXING);

  const probing = probeBoard(board, attackers, baseRadiusIn);
  const probed = yield* scaleProgress(probing, PROGRESS_AFTER_INDEXING, PROGRESS_AFTER_PROBING);

  const tracing = mapJobs(LEVEL_MIN_COUNTS, function* (minCount) {
    return yield* finishRings(yield* traceContours(probed, minCount), probed.field.grid, mode);
  });
  return { levels: yield* scaleProgress(tracing, PROGRESS_AFTER_PROBING, 1) };
}
