import { buildAttacker, filterAttackers } from './attacker';
import { mapJobs, type AnalysisJob } from './job';
import type { ThreatMapInput } from './threatMap';
import type { Base, Unit } from '../board/types';
import { buildBlockerIndex } from '../rules/blockerIndex';

interface ThreatsInput extends Omit<ThreatMapInput, 'baseRadiusIn'> {
  target: Base;
}

/** Returns the `enemies` that threaten `target` where it stands, by the same test as the threat map. */
export function* findThreats({ board, terrain, enemies, target, mode }: ThreatsInput): AnalysisJob<Unit[]> {
  const options = { board, blockerIndex: buildBlockerIndex(terrain), targetRadiusIn: target.baseRadiusIn };

  function* isThreat(enemy: Unit, canMove: boolean): AnalysisJob<boolean> {
    const attacker = yield* buildAttacker(enemy, { ...options, canMove });
    return (yield* filterAttackers([attacker], target)).length > 0;
  }

  // Sampling a move is the costly part, so it is skipped for an enemy that is a threat already.
  const activeEnemies = enemies.filter((enemy) => !enemy.destroyed);
  const verdicts = yield* mapJobs(activeEnemies, function* (enemy) {
    return (yield* isThreat(enemy, false)) || (mode === 'afterMove' && (yield* isThreat(enemy, true)));
  });
  return activeEnemies.filter((_, index) => verdicts[index]);
}
