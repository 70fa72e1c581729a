import type { ReactNode } from 'react';

import type { InspectedBoard } from '@/hooks/useInspectedBoard';

import { RulerPanel } from './RulerPanel';
import { SightPrompt } from './SightPrompt';
import { SightVerdict } from './SightVerdict';
import { ThreatPanel } from './ThreatPanel';

interface Props {
  board: InspectedBoard;
  /** Shown while no tool needs the row. */
  children: ReactNode;
}

export function ToolPanel({ board, children }: Props): ReactNode {
  const { tool, isThreatShown } = board.inspection;
  const { sight, ruler, position } = board.scene;

  if (tool === 'sight') {
    return sight?.line ? (
      <SightVerdict source={sight.source} line={sight.line} terrain={position.terrain} />
    ) : (
      <SightPrompt sight={sight} />
    );
  }
  if (tool === 'ruler') return <RulerPanel ruler={ruler} units={position.units} />;
  return isThreatShown ? <ThreatPanel board={board} /> : children;
}
