import type { ReactNode } from 'react';

import type { InspectedBoard } from '@/hooks/useInspectedBoard';

import { RulerPanel } from './RulerPanel';
import { SightPrompt } from './SightPrompt';
import { SightVerdict } from './SightVerdict';
import { ThreatPanel } from './ThreatPanel';

interface Props {
  inspectedBoard: InspectedBoard;
  /** Shown while no tool needs the row. */
  children: ReactNode;
}

export function ToolPanel({ inspectedBoard, children }: Props): ReactNode {
  const { tool, isThreatShown } = inspectedBoard.inspection;
  const { sight, ruler, position } = inspectedBoard.scene;

  if (tool === 'sight') {
    return sight?.line ? (
      <SightVerdict source={sight.source} line={sight.line} terrain={position.terrain} />
    ) : (
      <SightPrompt sight={sight} />
    );
  }
  if (tool === 'ruler') return <RulerPanel ruler={ruler} units={position.units} />;
  return isThreatShown ? <ThreatPanel inspectedBoard={inspectedBoard} /> : children;
}
