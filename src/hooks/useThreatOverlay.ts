import { computeThreatMap, type ThreatMode } from '@/domain/analysis/threatMap';
import { findThreats } from '@/domain/analysis/threats';
import { getEnemies } from '@/domain/board/lookup';
import type { BoardPosition, Unit } from '@/domain/board/types';
import type { ThreatOverlay } from '@/domain/view/scene';

import { useAnalysis } from './useAnalysis';

export interface ThreatAnalysis {
  overlay: ThreatOverlay | null;
  /** Null while they are being computed. */
  threateningEnemies: Unit[] | null;
  progress: number | null;
}

/** Analyses the threats to `target`. The map's input omits its position, so the map survives its moves. */
export function useThreatOverlay(
  position: BoardPosition,
  target: Unit | null,
  mode: ThreatMode,
): ThreatAnalysis {
  const { widthIn, heightIn } = position.board;
  const enemies = target ? getEnemies(target, position.units) : [];
  const input = { board: { widthIn, heightIn }, terrain: position.terrain, enemies, mode };
  const isNeeded = target !== null && !target.destroyed && enemies.length > 0;

  const map = useAnalysis(
    computeThreatMap,
    isNeeded ? { ...input, baseRadiusIn: target.baseRadiusIn } : null,
  );
  const threats = useAnalysis(findThreats, isNeeded ? { ...input, target } : null);

  return {
    overlay: map.result && { map: map.result, enemies: threats.result ?? [] },
    threateningEnemies: threats.result,
    progress: map.progress,
  };
}
