import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, FITTED_LINE } from '@/components/Common/AppText';
import { layout } from '@/components/Common/layoutStyles';

export const DOCK_PANEL_HEIGHT = 50;

interface Props {
  title: string;
  /** A chip after the title. */
  badge?: ReactNode;
  /** One line of text, or an element in its place. */
  description: ReactNode;
  leading?: ReactNode;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

/** The first row of the dock, which describes the selection or the active tool. */
export function DockPanel({ title, badge, description, leading, children }: Props): ReactNode {
  return (
    <View style={[layout.row, styles.panel]}>
      {leading}
      <View style={layout.fill}>
        <View style={layout.row}>
          <AppText variant="title" {...FITTED_LINE} style={layout.shrink}>
            {title}
          </AppText>
          {badge}
        </View>
        {typeof description === 'string' ? (
          <AppText variant="caption" {...FITTED_LINE}>
            {description}
          </AppText>
        ) : (
          description
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { height: DOCK_PANEL_HEIGHT },
});
