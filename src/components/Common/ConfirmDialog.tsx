import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SHADOWS, SPACING } from '@/constants/designTokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { layout } from './layoutStyles';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** A button for an alternative to the confirmed action. */
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay onDismiss={onCancel}>
      <View style={styles.container}>
        <View role="alertdialog" aria-label={title} style={[layout.card, styles.dialog]}>
          <OverlayTitle title={title} />
          <ScrollView alwaysBounceVertical={false} style={styles.message}>
            <AppText variant="paragraph">{message}</AppText>
          </ScrollView>
          {children}
          <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.floating,
  },
  message: { flexGrow: 0, marginBottom: SPACING.sm },
});
