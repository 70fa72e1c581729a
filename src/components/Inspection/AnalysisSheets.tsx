import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardView } from '@/components/Board/useBoardView';
import type { MenuItem } from '@/components/Common/MenuSheet';
import { BoardPickerSheet } from '@/components/Library/BoardPickerSheet';
import type { Unit } from '@/domain/board/types';
import { focusUnit } from '@/domain/view/inspection';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import type { InspectedBoard } from '@/hooks/useInspectedBoard';
import { formatBoardSize } from '@/i18n/formatText';

import { ReportSheet } from './ReportSheet';
import { TimingOrderSheet } from './TimingOrderSheet';

export type AnalysisSheetName = 'timingOrder' | 'report' | 'compare';

export function getAnalysisMenuItems(
  inspectedBoard: InspectedBoard,
  openSheet: (sheet: AnalysisSheetName) => void,
  t: TFunction,
): MenuItem[] {
  const hideRingsItem: MenuItem = {
    label: t('board.hideRanges'),
    icon: 'circle-off-outline',
    onPress: () => inspectedBoard.updateInspection({ ringUnitIds: [] }),
  };
  return [
    ...(inspectedBoard.scene.ringUnits.length > 0 ? [hideRingsItem] : []),
    {
      label: t('dial.orderTitle'),
      icon: 'sort-clock-ascending-outline',
      onPress: () => openSheet('timingOrder'),
    },
    { label: t('report.title'), icon: 'clipboard-text-outline', onPress: () => openSheet('report') },
    { label: t('compare.title'), icon: 'compare-horizontal', onPress: () => openSheet('compare') },
  ];
}

interface Props {
  /** The screen's open sheet. Nothing renders unless it is an `AnalysisSheetName`. */
  sheet: string | null;
  inspectedBoard: InspectedBoard;
  view: BoardView;
  onClose: () => void;
}

export function AnalysisSheets({ sheet, inspectedBoard, view, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { position } = inspectedBoard.scene;
  const { id, widthIn, heightIn } = position.board;
  const size = formatBoardSize(position.board, useDisplayUnit());

  function showUnit(unit: Unit): void {
    onClose();
    inspectedBoard.setInspection(focusUnit(inspectedBoard.inspection, unit.id));
    view.revealPoint(unit);
  }

  if (sheet === 'timingOrder')
    return <TimingOrderSheet position={position} onShowUnit={showUnit} onClose={onClose} />;
  if (sheet === 'report')
    return <ReportSheet inspectedBoard={inspectedBoard} onShowUnit={showUnit} onClose={onClose} />;
  if (sheet !== 'compare') return null;
  return (
    <BoardPickerSheet
      title={t('compare.title')}
      subtitle={t('compare.subtitle', { size })}
      emptyTitle={t('compare.emptyTitle')}
      emptyMessage={t('compare.emptyMessage', { size })}
      isEligible={(summary) =>
        summary.id !== id && summary.widthIn === widthIn && summary.heightIn === heightIn
      }
      onPick={(document) => {
        inspectedBoard.updateInspection({ comparedBoardId: document.board.id });
        onClose();
      }}
      onClose={onClose}
    />
  );
}
