import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Common/Button';
import { EmptyState } from '@/components/Common/EmptyState';
import { FilterChips } from '@/components/Common/FilterChips';
import { layout } from '@/components/Common/layoutStyles';
import { Screen } from '@/components/Common/Screen';
import { ScreenHeader } from '@/components/Common/ScreenHeader';
import { StatTiles } from '@/components/Common/StatTiles';
import { LibraryGate } from '@/components/Library/LibraryGate';
import { LibraryRow } from '@/components/Library/LibraryRow';
import { RECORD_LIST_PROPS } from '@/components/Library/RecordCard';
import { getTextColor, RESULT_COLORS } from '@/constants/designTokens';
import { listMatchLogs } from '@/domain/board/boardSummary';
import { MATCH_RESULTS } from '@/domain/board/types';
import { useLibraryStore } from '@/store/useLibraryStore';

const FILTERS = ['all', ...MATCH_RESULTS] as const;
const COUNTED_RESULTS = ['win', 'loss', 'draw'] as const;

function MatchList(): ReactNode {
  const { t } = useTranslation();
  const logs = listMatchLogs(useLibraryStore((state) => state.summaries));
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');

  if (logs.length === 0) {
    return (
      <EmptyState icon="sword-cross" title={t('matches.emptyTitle')} message={t('matches.emptyMessage')}>
        <Button
          label={t('shell.openLibrary')}
          icon="view-grid-outline"
          onPress={() => router.navigate('/')}
        />
      </EmptyState>
    );
  }

  const statistics = COUNTED_RESULTS.map((result) => ({
    label: t(`matches.totals.${result}`),
    value: logs.filter((log) => log.match?.result === result).length,
    color: getTextColor(RESULT_COLORS[result]),
  }));
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: t(value === 'all' ? 'common.all' : `matches.results.${value}`),
  }));

  return (
    <FlatList
      {...RECORD_LIST_PROPS}
      data={logs.filter((log) => filter === 'all' || log.match?.result === filter)}
      renderItem={({ item }) => <LibraryRow summary={item} showsMatchDate />}
      contentContainerStyle={layout.list}
      ListHeaderComponent={
        <View style={layout.stack}>
          <StatTiles statistics={statistics} />
          <FilterChips
            label={t('matches.result')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="filter-outline"
          title={t('library.noResultsTitle')}
          message={t('matches.noneWithResult')}
        >
          <Button label={t('matches.showAll')} variant="secondary" onPress={() => setFilter('all')} />
        </EmptyState>
      }
    />
  );
}

export function MatchesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('matches.title')} />
      <LibraryGate>
        <MatchList />
      </LibraryGate>
    </Screen>
  );
}
