import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@/constants/designTokens';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { layout } from './layoutStyles';

export const HEADER_HEIGHT = 56;

interface Props {
  title: string;
  onBack?: () => void;
  /** Actions at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton label={t('common.back')} icon="chevron-left" variant="plain" onPress={onBack} />}
      <View style={layout.fill}>
        <Heading level={onBack ? 'sheet' : 'screen'} color={COLORS.primary}>
          {title}
        </Heading>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  withBack: { paddingLeft: SPACING.xs },
});
