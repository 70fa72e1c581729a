import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, FITTED_LINE } from '@/components/Common/AppText';
import { Icon, type IconName } from '@/components/Common/Icon';
import { Touchable } from '@/components/Common/Touchable';
import { COLORS, getTint, RADII } from '@/constants/designTokens';
import { useServices } from '@/services/ServicesContext';

export interface Tool {
  label: string;
  icon: IconName;
  isActive?: boolean;
  onPress: () => void;
}

interface Props {
  tools: Tool[];
}

export function ToolRow({ tools }: Props): ReactNode {
  const { haptics } = useServices();

  function pressTool(tool: Tool): void {
    haptics.playFeedback('light');
    tool.onPress();
  }

  return (
    <View style={styles.row}>
      {tools.map((tool) => {
        const color = tool.isActive ? COLORS.primaryText : COLORS.textMuted;
        return (
          <Touchable
            key={tool.label}
            aria-label={tool.label}
            aria-selected={tool.isActive}
            style={[styles.tool, tool.isActive && styles.active]}
            onPress={() => pressTool(tool)}
          >
            <Icon name={tool.icon} color={color} />
            <AppText variant="small" color={color} {...FITTED_LINE}>
              {tool.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: RADII.control,
  },
  active: { backgroundColor: getTint(COLORS.primary) },
});
