import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/Common/FilterChips';
import { Sheet } from '@/components/Common/Sheet';

interface Props {
  title: string;
  turns: number[];
  selectedTurn: number;
  onPick: (turn: number) => void;
  onClose: () => void;
}

export function TurnPickerSheet({ title, turns, selectedTurn, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const options = turns.map((turn) => ({ value: turn, label: t('playback.turnNumber', { turn }) }));

  function pickTurn(turn: number): void {
    onPick(turn);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <FilterChips label={title} options={options} value={selectedTurn} onChange={pickTurn} />
    </Sheet>
  );
}
