import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/Common/EmptyState';
import { layout } from '@/components/Common/layoutStyles';
import { Sheet } from '@/components/Common/Sheet';
import type { BoardSummary } from '@/domain/board/boardSummary';
import type { BoardDocument } from '@/domain/board/types';
import { useLibraryStore } from '@/store/useLibraryStore';

import { RECORD_LIST_PROPS, RecordCard } from './RecordCard';

interface Props {
  title: string;
  subtitle: string;
  emptyTitle: string;
  emptyMessage: string;
  isEligible: (summary: BoardSummary) => boolean;
  onPick: (document: BoardDocument) => void;
  onClose: () => void;
}

export function BoardPickerSheet({
  title,
  subtitle,
  emptyTitle,
  emptyMessage,
  isEligible,
  onPick,
  onClose,
}: Props): ReactNode {
  const { summaries, unreadableIds, loadDocument } = useLibraryStore((state) => state);
  const choices = summaries.filter((summary) => isEligible(summary) && !unreadableIds.includes(summary.id));

  async function pickBoard(boardId: string): Promise<void> {
    const document = await loadDocument(boardId);
    if (document) onPick(document);
  }

  return (
    <Sheet title={title} subtitle={subtitle} isScrollable={false} onClose={onClose}>
      {choices.length === 0 ? (
        <EmptyState icon="map-search-outline" title={emptyTitle} message={emptyMessage} />
      ) : (
        <FlatList
          {...RECORD_LIST_PROPS}
          data={choices}
          renderItem={({ item }) => <RecordCard summary={item} onPress={() => pickBoard(item.id)} />}
          contentContainerStyle={layout.list}
        />
      )}
    </Sheet>
  );
}
