import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Common/Button';
import { layout } from '@/components/Common/layoutStyles';
import { TurnPickerSheet } from '@/components/Playback/TurnPickerSheet';
import type { TurnRange } from '@/domain/boardCode/exportDocument';

type RangeEnd = keyof TurnRange;

const RANGE_ENDS: RangeEnd[] = ['firstTurn', 'lastTurn'];

interface Props {
  /** The turns that have snapshots. */
  turns: number[];
  range: TurnRange;
  onChange: (range: TurnRange) => void;
}

export function TurnRangeFields({ turns, range, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [editedEnd, setEditedEnd] = useState<RangeEnd | null>(null);

  /** Moves the other end too where needed, so that `firstTurn` never exceeds `lastTurn`. */
  function pickTurn(turn: number): void {
    onChange(
      editedEnd === 'firstTurn'
        ? { firstTurn: turn, lastTurn: Math.max(turn, range.lastTurn) }
        : { firstTurn: Math.min(turn, range.firstTurn), lastTurn: turn },
    );
  }

  return (
    <View style={layout.tileRow}>
      {RANGE_ENDS.map((end) => (
        <Button
          key={end}
          label={t(`export.${end}`, { turn: range[end] })}
          icon="menu-down"
          variant="secondary"
          style={layout.fill}
          onPress={() => setEditedEnd(end)}
        />
      ))}
      {editedEnd && (
        <TurnPickerSheet
          title={t('export.chooseTurn')}
          turns={turns}
          selectedTurn={range[editedEnd]}
          onPick={pickTurn}
          onClose={() => setEditedEnd(null)}
        />
      )}
    </View>
  );
}
