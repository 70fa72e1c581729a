import { buildAttacker } from './attacker';
import { findBoundarySpans, traceContours } from './contours';
import { mapJobs, scaleProgress, type AnalysisJob } from './job';
import { expandRing, simplifyRing } from './rings';
import { createSampleGrid } from './sampleGrid';
import { createThreatField } from './threatField';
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

const LEVEL_MIN_COUNTS = [1, 2, 3];

/** Half a point at a zoom of 40 points per inch. */
const SIMPLIFY_TOLERANCE_IN = 0.0125;
/** Keeps 'afterMove' around 'now' where they share an edge, which each of them simplifies differently. */
const AFTER_MOVE_MARGIN_IN = 2 * SIMPLIFY_TOLERANCE_IN;

const PROGRESS_AFTER_INDEXING = 0.2;
const PROGRESS_AFTER_PROBING = 0.45;

/** Returns traced `rings` in the form that is drawn. */
function* finishRings(rings: Point[][], { board, mode }: ThreatMapInput): AnalysisJob<Point[][]> {
  const finishedRings: Point[][] = [];
  for (const ring of rings) {
    const expanded = mode === 'afterMove' ? yield* expandRing(ring, AFTER_MOVE_MARGIN_IN, board) : ring;
    const simplified = yield* simplifyRing(expanded, SIMPLIFY_TOLERANCE_IN);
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

  const field = createThreatField(createSampleGrid(board), attackers, baseRadiusIn);
  const probing = findBoundarySpans(field);
  const spans = yield* scaleProgress(probing, PROGRESS_AFTER_INDEXING, PROGRESS_AFTER_PROBING);

  const tracing = mapJobs(LEVEL_MIN_COUNTS, function* (minCount) {
    return yield* finishRings(yield* traceContours(field, spans, minCount), input);
  });
  return { levels: yield* scaleProgress(tracing, PROGRESS_AFTER_PROBING, 1) };
}
