import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { EmptyState } from '@/components/Common/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/Common/FloatingButton';
import { layout } from '@/components/Common/layoutStyles';
import { SectionHeader } from '@/components/Common/SectionHeader';
import { Touchable } from '@/components/Common/Touchable';
import { SPACING } from '@/constants/designTokens';
import { searchSummaries, type BoardSummary } from '@/domain/board/boardSummary';
import { findById } from '@/domain/board/lookup';
import { useLibraryStore } from '@/store/useLibraryStore';

import { LibraryRow } from './LibraryRow';
import { RECORD_LIST_PROPS } from './RecordCard';
import { UnreadableRow } from './UnreadableRow';

type ListItem =
  | { key: string; kind: 'boardsHeader' | 'logsHeader' | 'unreadable' }
  | { key: string; kind: 'record'; summary: BoardSummary };

function createSection(kind: 'boardsHeader' | 'logsHeader', summaries: BoardSummary[]): ListItem[] {
  if (summaries.length === 0) return [];
  return [
    { key: kind, kind },
    ...summaries.map((summary): ListItem => ({ key: summary.id, kind: 'record', summary })),
  ];
}

interface Props {
  query: string;
}

export function LibraryList({ query }: Props): ReactNode {
  const { t } = useTranslation();
  const summaries = useLibraryStore((state) => state.summaries);
  const unreadableIds = useLibraryStore((state) => state.unreadableIds);
  const matches = searchSummaries(summaries, query);
  const boards = matches.filter((summary) => summary.kind === 'board');
  const logs = matches.filter((summary) => summary.kind === 'matchLog');
  const unlistedIds = query ? [] : unreadableIds.filter((id) => !findById(summaries, id));
  const items = [
    ...unlistedIds.map((key): ListItem => ({ key, kind: 'unreadable' })),
    ...createSection('boardsHeader', boards),
    ...createSection('logsHeader', logs),
  ];

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.kind) {
      case 'record':
        return <LibraryRow summary={item.summary} />;
      case 'unreadable':
        return <UnreadableRow boardId={item.key} />;
      case 'boardsHeader':
        return (
          <SectionHeader icon="map-outline" title={t('library.boards')}>
            <AppText variant="caption">{boards.length}</AppText>
          </SectionHeader>
        );
      case 'logsHeader':
        return (
          <SectionHeader icon="sword-cross" title={t('matches.title')}>
            <Touchable
              aria-label={t('library.seeAll')}
              style={styles.link}
              onPress={() => router.navigate('/matches')}
            >
              <AppText variant="caption">{t('library.seeAll')}</AppText>
            </Touchable>
          </SectionHeader>
        );
    }
  }

  if (items.length === 0)
    return (
      <EmptyState
        icon="magnify"
        title={t('library.noResultsTitle')}
        message={t('library.noResultsMessage')}
      />
    );
  return (
    <FlatList
      {...RECORD_LIST_PROPS}
      data={items}
      renderItem={renderItem}
      contentContainerStyle={[layout.list, FLOATING_BUTTON_CLEARANCE]}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'flex-end', justifyContent: 'center', paddingLeft: SPACING.lg },
});
