import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { Icon } from '@/components/Common/Icon';
import { layout } from '@/components/Common/layoutStyles';
import { Touchable } from '@/components/Common/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/designTokens';

interface Props {
  note: string;
  onPress: () => void;
}

export function NoteButton({ note, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={note ? t('notes.edit', { note }) : t('notes.add')}
      style={[layout.row, styles.note]}
      onPress={onPress}
    >
      <AppText variant="caption" color={note ? COLORS.text : undefined} numberOfLines={2} style={layout.fill}>
        {note || t('notes.add')}
      </AppText>
      <Icon name="pencil-outline" size={18} color={COLORS.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.md, borderRadius: RADII.control, backgroundColor: COLORS.background },
});
