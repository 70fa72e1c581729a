import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { COLORS } from '@/constants/designTokens';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
  /** Another way forward, below Try again. */
  children?: ReactNode;
}

export function ErrorState({ title, message, onRetry, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-outline" color={COLORS.danger} title={title} message={message}>
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
