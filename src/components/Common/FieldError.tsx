import type { ReactNode } from 'react';

import { COLORS } from '@/constants/designTokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

interface Props {
  message: string | undefined;
}

export function FieldError({ message }: Props): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" color={COLORS.dangerText}>
      {message}
    </AppText>
  );
}
