import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { Banner } from '@/components/Common/Banner';
import { Button } from '@/components/Common/Button';
import { Icon } from '@/components/Common/Icon';
import { layout } from '@/components/Common/layoutStyles';
import { SegmentedControl } from '@/components/Common/SegmentedControl';
import { Sheet } from '@/components/Common/Sheet';
import { RosterPlaceholder } from '@/components/Roster/RosterPlaceholder';
import { TemplateSheet } from '@/components/Roster/TemplateSheet';
import { COLORS, SIDE_COLORS, SPACING } from '@/constants/designTokens';
import { canAddUnits, getSideUnits } from '@/domain/board/addUnits';
import { LIMITS } from '@/domain/board/limits';
import type { BoardPosition, Side, UnitTemplate } from '@/domain/board/types';
import { useRoster } from '@/hooks/useRoster';
import { useServices } from '@/services/ServicesContext';

import { getSideOptions } from './sideOptions';
import { TemplateCard } from './TemplateCard';

interface Props {
  position: BoardPosition;
  initialSide?: Side;
  onAdd: (template: UnitTemplate, side: Side) => void;
  /** Offered in Data Mode, where the sheet stays open for a whole squad. */
  onCopySide?: () => void;
  onClose: () => void;
}

export function AddUnitSheet({ position, initialSide = 'A', onAdd, onCopySide, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const roster = useRoster();
  const [side, setSide] = useState(initialSide);
  const [isCreatingTemplate, setIsCreatingTemplate] = useState(false);
  const isFull = !canAddUnits(position, 1);

  function addUnit(template: UnitTemplate): void {
    haptics.playFeedback('medium');
    onAdd(template, side);
  }

  function renderTemplate({ item: template }: { item: UnitTemplate }): ReactElement {
    const placedCount = getSideUnits(position, side).filter((unit) => unit.templateId === template.id).length;
    const trailing = (
      <>
        {placedCount > 0 && <AppText variant="figure" color={SIDE_COLORS[side]}>{`×${placedCount}`}</AppText>}
        <Icon name="plus-circle-outline" size={26} color={isFull ? COLORS.borderStrong : COLORS.primary} />
      </>
    );
    return (
      <TemplateCard
        template={template}
        side={side}
        label={t('units.addNamed', { name: template.name })}
        trailing={trailing}
        isDisabled={isFull}
        onPress={() => addUnit(template)}
      />
    );
  }

  const footer = onCopySide && (
    <View style={layout.row}>
      <Button label={t('copySide.title')} icon="import" variant="secondary" onPress={onCopySide} />
      <Button label={t('common.done')} style={layout.fill} onPress={onClose} />
    </View>
  );

  return (
    <>
      <Sheet
        title={t('units.add')}
        subtitle={t('units.onBoard', { unitCount: position.units.length, ...LIMITS.unitCount })}
        footer={footer}
        isScrollable={false}
        onClose={onClose}
      >
        <View style={styles.controls}>
          <SegmentedControl
            label={t('units.sideLabel')}
            options={getSideOptions(t)}
            value={side}
            onChange={setSide}
          />
          {isFull && <Banner tone="warning" message={t('limits.unitCount', LIMITS.unitCount)} />}
        </View>
        {roster.templates.length === 0 ? (
          <RosterPlaceholder onCreate={() => setIsCreatingTemplate(true)} />
        ) : (
          <FlatList data={roster.templates} renderItem={renderTemplate} contentContainerStyle={layout.list} />
        )}
      </Sheet>
      {isCreatingTemplate && <TemplateSheet onClose={() => setIsCreatingTemplate(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
