import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Common/Button';
import { ConfirmDialog } from '@/components/Common/ConfirmDialog';
import { ErrorState } from '@/components/Common/ErrorState';
import { createStarterRoster } from '@/domain/content/starterRoster';
import { useRosterStore } from '@/store/useRosterStore';

/** An unreadable roster is replaced only when the user confirms it. */
export function RosterError(): ReactNode {
  const { t } = useTranslation();
  const { loadRoster, replaceUnreadableRoster } = useRosterStore((state) => state);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  return (
    <ErrorState title={t('roster.errorTitle')} message={t('common.readFailed')} onRetry={loadRoster}>
      <Button label={t('roster.reset')} variant="secondary" onPress={() => setIsConfirmingReset(true)} />
      {isConfirmingReset && (
        <ConfirmDialog
          title={t('roster.reset')}
          message={t('roster.resetMessage')}
          confirmLabel={t('roster.confirmReset')}
          onConfirm={() => replaceUnreadableRoster(createStarterRoster((term) => t(`starterTerms.${term}`)))}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </ErrorState>
  );
}
