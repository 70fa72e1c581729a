import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/Common/ErrorState';
import { LoadingState } from '@/components/Common/LoadingState';
import { useLibraryStore } from '@/store/useLibraryStore';

interface Props {
  children: ReactNode;
}

/** Shows `children` once the Library has loaded, so that a read error never looks like an empty list. */
export function LibraryGate({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const status = useLibraryStore((state) => state.status);
  const loadLibrary = useLibraryStore((state) => state.loadLibrary);

  if (status === 'loading') return <LoadingState />;
  if (status === 'error')
    return (
      <ErrorState title={t('library.errorTitle')} message={t('common.readFailed')} onRetry={loadLibrary} />
    );
  return children;
}
