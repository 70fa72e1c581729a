import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Toast } from '@/components/Common/Toast';
import { useServices } from '@/services/ServicesContext';
import { useToastStore, type ToastTone } from '@/store/useToastStore';

const DURATIONS_MS: Record<ToastTone, number> = { success: 2500, warning: 5000, error: 8000 };

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);

  useEffect(() => {
    if (!toast) return undefined;
    haptics.playFeedback(toast.tone);
    const timeout = setTimeout(dismissToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast, haptics]);

  if (!toast) return null;
  return (
    <Toast tone={toast.tone} message={toast.kind === 'message' ? toast.message : t('common.saveFailed')} />
  );
}
