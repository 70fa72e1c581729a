import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/Common/IconButton';
import { PillButton } from '@/components/Common/PillButton';
import { BoardCaption } from '@/components/Workspace/BoardCaption';
import type { InspectedBoard } from '@/hooks/useInspectedBoard';
import { formatUnitName } from '@/i18n/formatText';

interface Props {
  inspectedBoard: InspectedBoard;
  onOpenReport: () => void;
}

/** Names the compared board and the enemies that threaten the selected unit. */
export function AnalysisOverlay({ inspectedBoard, onOpenReport }: Props): ReactNode {
  const { t } = useTranslation();
  const { comparison, threat } = inspectedBoard;
  const { selectedUnit, position, sight } = inspectedBoard.scene;
  const enemyNames = (threat.threateningEnemies ?? []).map((enemy) => formatUnitName(enemy, position.units));

  return (
    <>
      {comparison && (
        <View style={styles.comparison}>
          <PillButton
            label={t('compare.against', { name: comparison.position.board.name })}
            icon="compare-horizontal"
            onPress={onOpenReport}
          />
          <IconButton
            label={t('compare.stop')}
            icon="close-circle-outline"
            variant="plain"
            onPress={() => inspectedBoard.updateInspection({ comparedBoardId: null })}
          />
        </View>
      )}
      {sight?.line && (
        <BoardCaption
          text={[sight.source, sight.line.target]
            .map((unit) => formatUnitName(unit, position.units))
            .join(' → ')}
        />
      )}
      {selectedUnit && enemyNames.length > 0 && (
        <BoardCaption
          text={t('threat.enemyNames', {
            name: selectedUnit.name,
            enemies: enemyNames.join(t('common.listSeparator')),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  comparison: { maxWidth: '100%', flexDirection: 'row' },
});
