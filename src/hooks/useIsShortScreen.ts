import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/designTokens';

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SIZES.shortScreenHeight;
}
