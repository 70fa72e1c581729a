import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createMatchLog } from '@/domain/board/documentCopies';
import type { BoardDocument, MatchMeta } from '@/domain/board/types';
import { getLocalIsoDate } from '@/i18n/formatDate';
import { openMatchLog } from '@/navigation';
import { useLibraryStore } from '@/store/useLibraryStore';

import { MatchMetaSheet } from './MatchMetaSheet';

interface Props {
  document: BoardDocument;
  onClose: () => void;
}

export function SaveMatchLogSheet({ document, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const saveDocument = useLibraryStore((state) => state.saveDocument);

  function saveMatchLog(meta: MatchMeta): void {
    openMatchLog(saveDocument((context) => createMatchLog(document, meta, context)));
  }

  return (
    <MatchMetaSheet
      title={t('matches.saveAsLog')}
      subtitle={t('matches.saveHint')}
      meta={{ opponentLabel: '', playedOn: getLocalIsoDate(), result: 'unfinished', notes: '' }}
      onSave={saveMatchLog}
      onClose={onClose}
    />
  );
}
