import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Common/Button';
import { EmptyState } from '@/components/Common/EmptyState';
import { Screen } from '@/components/Common/Screen';
import { ScreenHeader } from '@/components/Common/ScreenHeader';
import type { DocumentEditor } from '@/hooks/useDocumentEditor';
import { navigateBack } from '@/navigation';

import { PlaybackBoard } from './PlaybackBoard';

interface Props {
  editor: DocumentEditor;
}

export function PlaybackScreen({ editor }: Props): ReactNode {
  const { t } = useTranslation();
  const requestedIndex = Number(useLocalSearchParams<{ snapshot?: string }>().snapshot);
  const { snapshots } = editor.document;

  if (snapshots.length > 0)
    return (
      <PlaybackBoard
        editor={editor}
        initialIndex={snapshots[requestedIndex] ? requestedIndex : snapshots.length - 1}
      />
    );
  return (
    <Screen>
      <ScreenHeader title={t('playback.title')} onBack={navigateBack} />
      <EmptyState
        icon="play-circle-outline"
        title={t('playback.emptyTitle')}
        message={t('playback.emptyMessage')}
      >
        <Button label={t('playback.leave')} onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
