import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { Icon } from '@/components/Common/Icon';
import { IconTile } from '@/components/Common/IconTile';
import { layout } from '@/components/Common/layoutStyles';
import { Touchable } from '@/components/Common/Touchable';
import { COLORS, SPACING } from '@/constants/designTokens';
import { getById } from '@/domain/board/lookup';
import type { BoardDocument } from '@/domain/board/types';
import { getFirstStepIndex, type TurnSummary } from '@/domain/timeline/turnSummaries';
import { formatUnitName, joinParts } from '@/i18n/formatText';
import { openPlayback } from '@/navigation';

interface Props {
  summary: TurnSummary;
  document: BoardDocument;
}

/** Opens Playback at the turn's first note, or at its first step. */
export function TurnRow({ summary, document }: Props): ReactNode {
  const { t } = useTranslation();
  const { turn, notes, losses, stepCount } = summary;
  const { units, board } = document;
  const lostNames = losses
    .map(({ unitId }) => formatUnitName(getById(units, unitId), units))
    .join(t('common.listSeparator'));
  const details = joinParts(
    t('matches.stepCount', { count: stepCount }),
    lostNames && t('playback.clause', { name: lostNames, changes: t('playback.changes.destroyed') }),
  );

  return (
    <Touchable
      aria-label={t('playback.turnNumber', { turn })}
      accessibilityHint={joinParts(...notes.map((note) => note.text), details)}
      style={[layout.card, styles.row]}
      onPress={() => openPlayback(board.id, notes.at(0)?.snapshotIndex ?? getFirstStepIndex(summary))}
    >
      <IconTile text={t('playback.turnBadge', { turn })} />
      <View style={[layout.fill, styles.text]}>
        {notes.map(({ snapshotIndex, text }) => (
          <AppText key={snapshotIndex}>{text}</AppText>
        ))}
        {notes.length === 0 && <AppText color={COLORS.textMuted}>{t('notes.add')}</AppText>}
        <AppText variant="caption">{details}</AppText>
      </View>
      <Icon name="play-circle-outline" color={COLORS.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { gap: 2 },
});
