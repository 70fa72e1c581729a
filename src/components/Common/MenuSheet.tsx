import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, getTextColor } from '@/constants/designTokens';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './layoutStyles';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  /** Colours the icon and the label, such as red for a destructive action. */
  color?: string;
  /** Disables the item and replaces its description. */
  disabledReason?: string;
  onPress: () => void;
}

interface Props {
  title: string;
  subtitle?: string;
  items: MenuItem[];
  /** Called before the chosen item's `onPress`, and when the menu is dismissed. */
  onClose: () => void;
  /** Shown above the items. */
  children?: ReactNode;
}

export function MenuSheet({ title, subtitle, items, onClose, children }: Props): ReactNode {
  function chooseItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {children}
      <View style={layout.stack}>
        {items.map((item, index) => {
          const isDisabled = item.disabledReason !== undefined;
          const color = isDisabled ? COLORS.textMuted : item.color;
          return (
            <ListRow
              key={index}
              title={item.label}
              titleColor={color && getTextColor(color)}
              description={item.disabledReason ?? item.description}
              leading={<IconTile icon={item.icon} color={color} />}
              isDisabled={isDisabled}
              onPress={() => chooseItem(item)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
