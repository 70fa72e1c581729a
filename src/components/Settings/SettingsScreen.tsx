import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Common/Banner';
import { ChoiceField } from '@/components/Common/ChoiceField';
import { layout } from '@/components/Common/layoutStyles';
import { Screen } from '@/components/Common/Screen';
import { ScreenHeader } from '@/components/Common/ScreenHeader';
import { SectionHeader } from '@/components/Common/SectionHeader';
import { Toggle } from '@/components/Common/Toggle';
import { SPACING } from '@/constants/designTokens';
import { preferencesSchema } from '@/domain/preferences';
import { usePreferencesStore } from '@/store/usePreferencesStore';

import { AboutCard } from './AboutCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, preferences, updatePreferences } = usePreferencesStore((state) => state);
  const languageOptions = preferencesSchema.shape.language.options.map((value) => ({
    value,
    label: t(`settings.languages.${value}`),
  }));
  const unitOptions = preferencesSchema.shape.displayUnit.options.map((value) => ({
    value,
    label: t(`settings.displayUnits.${value}`),
  }));

  return (
    <Screen>
      <ScreenHeader title={t('tabs.settings')} />
      <ScrollView contentContainerStyle={layout.list}>
        {status === 'error' && <Banner tone="warning" message={t('settings.readFailed')} />}
        <SectionHeader icon="tune-variant" title={t('settings.display')} />
        <View style={[layout.card, styles.card]}>
          <ChoiceField
            label={t('settings.language')}
            options={languageOptions}
            value={preferences.language}
            onChange={(language) => updatePreferences({ language })}
          />
          <ChoiceField
            label={t('settings.displayUnit')}
            options={unitOptions}
            value={preferences.displayUnit}
            onChange={(displayUnit) => updatePreferences({ displayUnit })}
          />
          <Toggle
            label={t('settings.grid')}
            description={t('settings.gridHint')}
            isOn={preferences.showGrid}
            onChange={(showGrid) => updatePreferences({ showGrid })}
          />
          <Toggle
            label={t('tools.checkMove')}
            description={t('settings.checkMoveHint')}
            isOn={preferences.checkMove}
            onChange={(checkMove) => updatePreferences({ checkMove })}
          />
        </View>
        <SectionHeader icon="information-outline" title={t('settings.about')} />
        <AboutCard />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
