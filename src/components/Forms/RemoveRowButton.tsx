import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/Common/IconButton';
import { COLORS } from '@/constants/designTokens';

interface Props {
  label: string;
  onPress: () => void;
}

/** Ends a row of labelled fields, level with their inputs. */
export function RemoveRowButton(props: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconButton {...props} icon="trash-can-outline" color={COLORS.danger} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 22 },
});
