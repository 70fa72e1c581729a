import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Common/Button';
import { EmptyState } from '@/components/Common/EmptyState';
import { ErrorState } from '@/components/Common/ErrorState';
import { LoadingState } from '@/components/Common/LoadingState';
import { useRosterStore } from '@/store/useRosterStore';

interface Props {
  onCreate: () => void;
}

/** Shown in place of a list without templates: the roster is loading, unreadable or empty. */
export function RosterPlaceholder({ onCreate }: Props): ReactNode {
  const { t } = useTranslation();
  const { status, loadRoster } = useRosterStore((state) => state);

  if (status === 'loading') return <LoadingState />;
  if (status === 'error')
    return (
      <ErrorState title={t('roster.errorTitle')} message={t('common.readFailed')} onRetry={loadRoster} />
    );
  return (
    <EmptyState icon="robot-outline" title={t('roster.emptyTitle')} message={t('roster.emptyMessage')}>
      <Button label={t('roster.create')} icon="plus" onPress={onCreate} />
    </EmptyState>
  );
}
