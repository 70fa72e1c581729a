import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/Common/ErrorState';
import { Screen } from '@/components/Common/Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState title={t('shell.crashTitle')} message={t('shell.crashMessage')} onRetry={retry} />
    </Screen>
  );
}
