import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { FilterChips } from '@/components/Common/FilterChips';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/Common/FloatingButton';
import { Icon } from '@/components/Common/Icon';
import { layout } from '@/components/Common/layoutStyles';
import { Screen } from '@/components/Common/Screen';
import { ScreenHeader } from '@/components/Common/ScreenHeader';
import { TemplateCard } from '@/components/Units/TemplateCard';
import { COLORS, SPACING } from '@/constants/designTokens';
import type { UnitTemplate } from '@/domain/board/types';
import { useRoster } from '@/hooks/useRoster';

import { RosterPlaceholder } from './RosterPlaceholder';
import { TemplateSheet } from './TemplateSheet';

const FILTERS = ['all', 'mech', 'drone'] as const;

export function RosterScreen(): ReactNode {
  const { t } = useTranslation();
  const { templates } = useRoster();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [sheet, setSheet] = useState<{ template?: UnitTemplate } | null>(null);
  const shownTemplates = templates.filter((template) => filter === 'all' || template.type === filter);

  return (
    <Screen>
      <ScreenHeader title={t('roster.title')} />
      {templates.length > 0 && (
        <View style={styles.filters}>
          <FilterChips
            label={t('units.type')}
            options={FILTERS.map((value) => ({ value, label: t(`roster.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      {shownTemplates.length === 0 ? (
        <RosterPlaceholder onCreate={() => setSheet({})} />
      ) : (
        <>
          <FlatList
            data={shownTemplates}
            renderItem={({ item }) => (
              <TemplateCard
                template={item}
                trailing={<Icon name="chevron-right" color={COLORS.textMuted} />}
                onPress={() => setSheet({ template: item })}
              />
            )}
            contentContainerStyle={[layout.list, FLOATING_BUTTON_CLEARANCE]}
          />
          <FloatingButton label={t('roster.create')} onPress={() => setSheet({})} />
        </>
      )}
      {sheet && (
        <TemplateSheet
          template={sheet.template}
          initialType={filter === 'all' ? undefined : filter}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
