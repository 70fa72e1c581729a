import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/services/types';

export const screenReader: ScreenReader = {
  moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
