import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitGlyph } from '@/components/Board/UnitGlyph';
import { EmptyState } from '@/components/Common/EmptyState';
import { IconTile } from '@/components/Common/IconTile';
import { ListRow } from '@/components/Common/ListRow';
import { Sheet } from '@/components/Common/Sheet';
import type { BoardPosition, Unit } from '@/domain/board/types';
import { getUnitBadge } from '@/domain/board/unitBadges';
import { getTimingOrder } from '@/domain/rules/timingOrder';
import { formatUnitName, joinParts } from '@/i18n/formatText';

interface Props {
  position: BoardPosition;
  onShowUnit: (unit: Unit) => void;
  onClose: () => void;
}

export function TimingOrderSheet({ position, onShowUnit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const entries = getTimingOrder(position);

  return (
    <Sheet title={t('dial.orderTitle')} subtitle={t('dial.orderSubtitle')} onClose={onClose}>
      {entries.length === 0 && (
        <EmptyState
          icon="account-clock-outline"
          title={t('dial.orderEmptyTitle')}
          message={t('dial.orderEmptyMessage')}
        />
      )}
      {entries.map(({ unit, pilot, dialStep }) => (
        <ListRow
          key={unit.id}
          title={unit.name}
          label={joinParts(
            formatUnitName(unit, position.units),
            t('board.tokenDial', { value: dialStep.value }),
          )}
          description={joinParts(dialStep.label, pilot.name)}
          leading={<UnitGlyph unit={unit} badge={getUnitBadge(unit, position.units)} />}
          trailing={<IconTile text={String(dialStep.value)} />}
          onPress={() => onShowUnit(unit)}
        />
      ))}
    </Sheet>
  );
}
