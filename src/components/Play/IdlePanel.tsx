import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Common/Button';
import { layout } from '@/components/Common/layoutStyles';
import { PillButton } from '@/components/Common/PillButton';
import { DOCK_PANEL_HEIGHT, DockPanel } from '@/components/Workspace/DockPanel';
import { switchBoardMode } from '@/navigation';

import { getPlayActions } from './playActions';
import type { PlayState } from './usePlayState';

interface Props {
  playState: PlayState;
}

/** The dock's first row while nothing is selected. */
export function IdlePanel({ playState }: Props): ReactNode {
  const { t } = useTranslation();

  if (playState.document.units.length === 0) {
    return (
      <DockPanel title={t('play.emptyTitle')} description={t('play.emptyHint')}>
        <Button label={t('play.openDataMode')} variant="accent" onPress={() => switchBoardMode('data')} />
      </DockPanel>
    );
  }
  return (
    <View style={[layout.row, styles.row]}>
      {getPlayActions(playState, t)
        .filter((action) => action.disabledReason === undefined)
        .map(({ label, icon, onPress }) => (
          <PillButton key={label} label={label} icon={icon} isStretched onPress={onPress} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: DOCK_PANEL_HEIGHT },
});
