import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Sends Android's back action to `onBack`, in place of navigation, while `isEnabled`. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const { backButton } = useServices();
  const handleBack = useEffectEvent(onBack);

  useEffect(
    () => (isEnabled ? backButton.addHandler(() => handleBack()) : undefined),
    [backButton, isEnabled],
  );
}
