import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Common/Button';
import { EmptyState } from '@/components/Common/EmptyState';
import { Screen } from '@/components/Common/Screen';

interface Props {
  reason?: 'missing' | 'unreadable';
}

export function NotFoundScreen({ reason = 'missing' }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="map-marker-question-outline"
        title={t(`shell.${reason}Title`)}
        message={t(`shell.${reason}Message`)}
      >
        <Button
          label={t('shell.openLibrary')}
          icon="view-grid-outline"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
