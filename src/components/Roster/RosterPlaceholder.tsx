import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Common/Button';
import { EmptyState } from '@/components/Common/EmptyState';
import { LoadingState } from '@/components/Common/LoadingState';
import { useRosterStore } from '@/store/useRosterStore';

import { RosterError } from './RosterError';

interface Props {
  onCreate: () => void;
}

/** Shown in place of a list without templates: the roster is loading, unreadable or empty. */
export function RosterPlaceholder({ onCreate }: Props): ReactNode {
  const { t } = useTranslation();
  const status = useRosterStore((state) => state.status);

  if (status === 'loading') return <LoadingState />;
  if (status === 'error') return <RosterError />;
  return (
    <EmptyState icon="robot-outline" title={t('roster.emptyTitle')} message={t('roster.emptyMessage')}>
      <Button label={t('roster.create')} icon="plus" onPress={onCreate} />
    </EmptyState>
  );
}
