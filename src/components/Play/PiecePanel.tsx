import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Common/Button';
import { DockPanel } from '@/components/Workspace/DockPanel';
import { setTerrainDestroyed } from '@/domain/board/shapeEdits';
import type { TerrainPiece } from '@/domain/board/types';
import { isBlockingPiece } from '@/domain/rules/blockerIndex';
import { getPieceName, joinParts } from '@/i18n/formatText';

import type { PlayState } from './usePlayState';

interface Props {
  playState: PlayState;
  piece: TerrainPiece;
}

export function PiecePanel({ playState, piece }: Props): ReactNode {
  const { t } = useTranslation();
  const description = joinParts(
    piece.destroyed ? t('play.destroyed') : t(`editor.heights.${piece.heightClass}`),
    t(isBlockingPiece(piece) ? 'editor.blocksSight' : 'editor.doesNotBlock'),
  );

  return (
    <DockPanel title={getPieceName(piece, t)} description={description}>
      {!playState.isReadOnly && (
        <Button
          label={t(piece.destroyed ? 'play.restore' : 'play.destroy')}
          icon={piece.destroyed ? 'backup-restore' : 'bomb'}
          variant="secondary"
          onPress={() =>
            playState.applyEdit((document) => setTerrainDestroyed(document, piece.id, !piece.destroyed))
          }
        />
      )}
    </DockPanel>
  );
}
