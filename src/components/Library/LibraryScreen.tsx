import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FloatingButton } from '@/components/Common/FloatingButton';
import { IconButton } from '@/components/Common/IconButton';
import { PillButton } from '@/components/Common/PillButton';
import { Screen } from '@/components/Common/Screen';
import { ScreenHeader } from '@/components/Common/ScreenHeader';
import { TextField } from '@/components/Common/TextField';
import { NewBoardSheet } from '@/components/NewBoard/NewBoardSheet';
import { SPACING } from '@/constants/designTokens';
import { openImport } from '@/navigation';
import { useLibraryStore } from '@/store/useLibraryStore';

import { EmptyLibrary } from './EmptyLibrary';
import { LibraryGate } from './LibraryGate';
import { LibraryList } from './LibraryList';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const hasRecords = useLibraryStore((state) => state.summaries.length + state.unreadableIds.length > 0);
  const [query, setQuery] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const isSearching = hasRecords && query !== null;

  return (
    <Screen>
      <ScreenHeader title={t('common.appName')}>
        {hasRecords && (
          <>
            <IconButton
              label={t(isSearching ? 'library.closeSearch' : 'library.search')}
              icon={isSearching ? 'close' : 'magnify'}
              variant="plain"
              onPress={() => setQuery(isSearching ? null : '')}
            />
            <PillButton label={t('import.title')} icon="tray-arrow-down" onPress={openImport} />
          </>
        )}
      </ScreenHeader>
      {isSearching && (
        <TextField
          label={t('library.search')}
          placeholder={t('library.searchPlaceholder')}
          value={query}
          isLabelHidden
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          style={styles.search}
          onChangeText={setQuery}
        />
      )}
      <LibraryGate>
        {hasRecords ? (
          <LibraryList query={query ?? ''} />
        ) : (
          <EmptyLibrary onCreate={() => setIsCreating(true)} />
        )}
      </LibraryGate>
      {hasRecords && !isSearching && (
        <FloatingButton label={t('boardForm.newTitle')} onPress={() => setIsCreating(true)} />
      )}
      {isCreating && <NewBoardSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
