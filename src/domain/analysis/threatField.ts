import { filterAttackers, threatensByMoving, threatensNow, type Attacker } from './attacker';
import type { AnalysisJob } from './job';
import { getNodePoint, isOnBoard, type SampleGrid } from './sampleGrid';
import { interpolatePoint, type Point } from '../geometry/point';

/** Locates a boundary to within 1/32 of a cell. */
const BISECTION_COUNT = 4;

/** The attackers that threaten a base of `baseRadiusIn` at each node of `grid`, evaluated on demand. */
export interface ThreatField {
  grid: SampleGrid;
  attackers: Attacker[];
  baseRadiusIn: number;
  threatsByNode: (Attacker[] | undefined)[];
}

export function createThreatField(
  grid: SampleGrid,
  attackers: Attacker[],
  baseRadiusIn: number,
): ThreatField {
  const threatsByNode = new Array<Attacker[] | undefined>(grid.nodeCount).fill(undefined);
  return { grid, attackers, baseRadiusIn, threatsByNode };
}

/** Returns the attackers that threaten `node`, and may stop at `maxCount`. A node off the board has none. */
export function* evaluateNode(
  field: ThreatField,
  node: number,
  maxCount = Infinity,
): AnalysisJob<Attacker[]> {
  const { grid, attackers, baseRadiusIn, threatsByNode } = field;
  const cachedThreats = threatsByNode[node];
  if (cachedThreats) return cachedThreats;

  const { x, y } = getNodePoint(grid, node);
  const target = { x, y, baseRadiusIn };
  const threats = isOnBoard(grid, target) ? yield* filterAttackers(attackers, target, maxCount) : [];
  const isComplete = threats.length < maxCount;
  if (isComplete) {
    threatsByNode[node] = threats;
  } else {
    // These attackers probably threaten the next node too, so they are tested first.
    field.attackers = [...new Set([...threats, ...attackers])];
  }
  return threats;
}

/**
 * Returns the point between two adjacent nodes where the number of threats falls below `minCount`. Only the
 * attackers that threaten exactly one of the two nodes are tested again.
 */
export function* findBoundaryPoint(
  field: ThreatField,
  insideNode: number,
  outsideNode: number,
  minCount: number,
): AnalysisJob<Point> {
  const { grid, baseRadiusIn } = field;
  let inside = getNodePoint(grid, insideNode);
  let outside = getNodePoint(grid, outsideNode);
  if (!isOnBoard(grid, outside)) return inside;

  const insideThreats = yield* evaluateNode(field, insideNode);
  const outsideThreats = yield* evaluateNode(field, outsideNode);
  const insideOnly = insideThreats.filter((attacker) => !outsideThreats.includes(attacker));
  const outsideOnly = outsideThreats.filter((attacker) => !insideThreats.includes(attacker));
  const varyingAttackers = insideOnly.concat(outsideOnly);
  const sharedCount = insideThreats.length - insideOnly.length;

  for (let step = 0; step < BISECTION_COUNT; step += 1) {
    const target = { x: (inside.x + outside.x) / 2, y: (inside.y + outside.y) / 2, baseRadiusIn };
    let missingCount = minCount - sharedCount;
    for (let index = 0; index < varyingAttackers.length; index += 1) {
      const isDecided = missingCount === 0 || missingCount > varyingAttackers.length - index;
      if (isDecided) break;
      const attacker = varyingAttackers[index];
      const { movement } = attacker;
      if (threatensNow(attacker, target) || (movement && (yield* threatensByMoving(movement, target)))) {
        missingCount -= 1;
      }
    }
    if (missingCount === 0) inside = target;
    else outside = target;
  }
  return interpolatePoint(inside, outside, 0.5);
}
