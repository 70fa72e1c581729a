import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import type { TurnSummary } from '@/domain/timeline/turnSummaries';
import { getLabelledTurns, type ScrubberScale } from '@/domain/view/scrubberScale';

const LABEL_CHARACTER_WIDTH = 13;

function TurnLabel({
  turn,
  offset,
  isCurrent,
}: {
  turn: number;
  offset: number;
  isCurrent: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant={isCurrent ? 'counter' : 'mono'} style={[styles.label, { left: offset }]}>
      {t('playback.turnBadge', { turn })}
    </AppText>
  );
}

interface Props {
  turns: TurnSummary[];
  scale: ScrubberScale;
  currentTurn: number;
}

export function ScrubberLabels({ turns, scale, currentTurn }: Props): ReactNode {
  const { t } = useTranslation();
  const longestLabel = t('playback.turnBadge', { turn: turns[turns.length - 1].turn });
  return getLabelledTurns(turns, scale, longestLabel.length * LABEL_CHARACTER_WIDTH).map(
    ({ turn, offset }) => (
      <TurnLabel key={turn} turn={turn} offset={offset} isCurrent={turn === currentTurn} />
    ),
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0 },
});
