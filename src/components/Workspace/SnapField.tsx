import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { layout } from '@/components/Common/layoutStyles';
import { SegmentedControl } from '@/components/Common/SegmentedControl';
import { formatLength } from '@/domain/input/lengths';
import { SNAP_STEPS_IN } from '@/domain/preferences';
import { usePreferencesStore } from '@/store/usePreferencesStore';

export function SnapField(): ReactNode {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferencesStore((state) => state);
  const { displayUnit } = preferences;
  const options = SNAP_STEPS_IN.map((stepIn) => ({
    value: stepIn,
    label: stepIn === 0 ? t('board.snapOff') : `${formatLength(stepIn, displayUnit, 1)} ${displayUnit}`,
  }));

  return (
    <View style={layout.row}>
      <AppText variant="overline">{t('board.snap')}</AppText>
      <View style={layout.fill}>
        <SegmentedControl
          label={t('board.snap')}
          options={options}
          value={preferences.snapStepIn}
          onChange={(snapStepIn) => updatePreferences({ snapStepIn })}
        />
      </View>
    </View>
  );
}
