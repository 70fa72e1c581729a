import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { Icon } from '@/components/Common/Icon';
import { IconButton } from '@/components/Common/IconButton';
import { layout } from '@/components/Common/layoutStyles';
import { Touchable } from '@/components/Common/Touchable';
import { DOCK_PANEL_HEIGHT } from '@/components/Workspace/DockPanel';
import { COLORS, SPACING } from '@/constants/designTokens';

export interface ExpansionProps {
  isExpanded: boolean;
  onToggle: () => void;
}

interface Props extends ExpansionProps {
  title: string;
  description: string;
  onEdit: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
  /** A button between Duplicate and Delete. */
  children?: ReactNode;
}

export function InspectorHeader({
  title,
  description,
  isExpanded,
  onToggle,
  onEdit,
  onDuplicate,
  onDelete,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('editor.editItem', { name: title })}
        style={[layout.fill, styles.titles]}
        onPress={onEdit}
      >
        <View style={styles.titleRow}>
          <AppText variant="title" numberOfLines={1} style={layout.shrink}>
            {title}
          </AppText>
          <Icon name="pencil-outline" size={15} color={COLORS.textMuted} />
        </View>
        <AppText variant="caption" numberOfLines={1}>
          {description}
        </AppText>
      </Touchable>
      <IconButton
        label={t('common.duplicate')}
        icon="content-copy"
        color={COLORS.textMuted}
        onPress={onDuplicate}
      />
      {children}
      <IconButton
        label={t('common.delete')}
        icon="trash-can-outline"
        color={COLORS.danger}
        onPress={onDelete}
      />
      <IconButton
        label={t(isExpanded ? 'editor.collapse' : 'editor.expand')}
        icon={isExpanded ? 'chevron-down' : 'chevron-up'}
        variant="plain"
        onPress={onToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: DOCK_PANEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.md,
  },
  titles: { justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
