import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/designTokens';

import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';
import { layout } from './layoutStyles';

interface Props {
  icon: IconName;
  title: string;
  children?: ReactNode;
}

export function SectionHeader({ icon, title, children }: Props): ReactNode {
  return (
    <View style={[layout.row, styles.header]}>
      <Icon name={icon} size={18} color={COLORS.primary} />
      <View style={layout.fill}>
        <Heading level="section">{title}</Heading>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 28 },
});
