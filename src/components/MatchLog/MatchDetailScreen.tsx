import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { Button } from '@/components/Common/Button';
import { IconButton } from '@/components/Common/IconButton';
import { layout } from '@/components/Common/layoutStyles';
import { Screen } from '@/components/Common/Screen';
import { ScreenFooter } from '@/components/Common/ScreenFooter';
import { ScreenHeader } from '@/components/Common/ScreenHeader';
import { NotFoundScreen } from '@/components/Shell/NotFoundScreen';
import { setMatchMeta } from '@/domain/board/boardEdits';
import { summarizeTurns } from '@/domain/timeline/turnSummaries';
import type { DocumentEditor } from '@/hooks/useDocumentEditor';
import { navigateBack, openExport, openPlayback } from '@/navigation';

import { MatchMetaSheet } from './MatchMetaSheet';
import { MatchSummary } from './MatchSummary';
import { TurnRow } from './TurnRow';

interface Props {
  editor: DocumentEditor;
}

export function MatchDetailScreen({ editor }: Props): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { document } = editor;
  const { board, meta } = document;
  if (!meta) return <NotFoundScreen />;

  return (
    <Screen>
      <ScreenHeader title={t('library.kinds.matchLog')} onBack={navigateBack}>
        <IconButton label={t('matches.edit')} icon="pencil-outline" onPress={() => setIsEditing(true)} />
      </ScreenHeader>
      <FlatList
        data={summarizeTurns(document.snapshots)}
        keyExtractor={({ turn }) => String(turn)}
        renderItem={({ item }) => <TurnRow summary={item} document={document} />}
        contentContainerStyle={layout.list}
        ListHeaderComponent={<MatchSummary document={document} meta={meta} />}
        ListEmptyComponent={<AppText variant="paragraph">{t('playback.emptyTitle')}</AppText>}
      />
      <ScreenFooter>
        <View style={layout.tileRow}>
          <Button
            label={t('export.title')}
            icon="export-variant"
            variant="secondary"
            style={styles.action}
            onPress={() => openExport(board.id)}
          />
          <Button
            label={t('matches.openPlayback')}
            icon="play"
            style={styles.action}
            onPress={() => openPlayback(board.id)}
          />
        </View>
      </ScreenFooter>
      {isEditing && (
        <MatchMetaSheet
          title={t('matches.edit')}
          subtitle={board.name}
          meta={meta}
          onSave={(newMeta) => editor.applyEdit((current) => setMatchMeta(current, newMeta))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2 },
});
