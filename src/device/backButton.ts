import { BackHandler } from 'react-native';

import type { BackButton } from '@/services/types';

export const backButton: BackButton = {
  addHandler(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      // Returning true stops the event before older handlers and the navigator.
      return true;
    });
    return () => subscription.remove();
  },
};
