import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/designTokens';

import { AppText } from './AppText';

interface Props {
  label: string;
  children: ReactNode;
}

/** Puts a field label above a control that has none of its own. */
export function FieldGroup({ label, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      <AppText variant="overline">{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
});
