import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Bangers_400Regular } from '@expo-google-fonts/bangers/400Regular';
import { DelaGothicOne_400Regular } from '@expo-google-fonts/dela-gothic-one/400Regular';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';

import { FONTS } from './designTokens';

/** Each font is imported by its own path, because a package's index bundles all of its files. */
export const FONT_ASSETS = {
  ...MaterialCommunityIcons.font,
  [FONTS.heading]: Bangers_400Regular,
  [FONTS.headingJapanese]: DelaGothicOne_400Regular,
  [FONTS.mono]: SpaceMono_400Regular,
  [FONTS.monoBold]: SpaceMono_700Bold,
};
