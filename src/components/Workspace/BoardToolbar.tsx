import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardView } from '@/components/Board/useBoardView';
import { IconButton } from '@/components/Common/IconButton';
import type { Unit } from '@/domain/board/types';
import { getBoundsCenter } from '@/domain/geometry/bounds';
import type { BoardScene } from '@/domain/view/scene';

import { UnitStrip } from './UnitStrip';

interface Props {
  view: BoardView;
  scene: BoardScene;
  onPressUnit: (unit: Unit) => void;
  /** The buttons before the unit strip. */
  children: ReactNode;
}

/** The row above the dock. Its zoom button stands in for a pinch, which takes two hands. */
export function BoardToolbar({ view, scene, onPressUnit, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { position, selectedUnit } = scene;

  function pressUnit(unit: Unit): void {
    view.revealPoint(unit);
    onPressUnit(unit);
  }

  return (
    <>
      {children}
      <UnitStrip position={position} selectedUnitId={selectedUnit?.id} onPressUnit={pressUnit} />
      {view.isFitted ? (
        <IconButton
          label={t('board.zoomIn')}
          icon="magnify-plus-outline"
          onPress={() => view.zoomInOn(selectedUnit ?? getBoundsCenter(view.visibleArea))}
        />
      ) : (
        <IconButton label={t('board.fit')} icon="fit-to-screen-outline" onPress={view.fitToScreen} />
      )}
    </>
  );
}
