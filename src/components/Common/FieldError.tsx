import type { ReactNode } from 'react';

import { COLORS } from '@/constants/designTokens';

import { AppText } from './AppText';

interface Props {
  message: string | undefined;
}

export function FieldError({ message }: Props): ReactNode {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color={COLORS.dangerText}>
      {message}
    </AppText>
  );
}
