import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BoardThumbnail } from '@/components/Board/BoardThumbnail';
import { AppText } from '@/components/Common/AppText';
import { Button } from '@/components/Common/Button';
import { layout } from '@/components/Common/layoutStyles';
import { SectionHeader } from '@/components/Common/SectionHeader';
import { StatTiles } from '@/components/Common/StatTiles';
import { StatusChip } from '@/components/Common/StatusChip';
import { COLORS, RESULT_COLORS, SIDE_COLORS, SPACING } from '@/constants/designTokens';
import { getSideUnits } from '@/domain/board/addUnits';
import { SIDES, type BoardDocument, type MatchMeta } from '@/domain/board/types';
import { getTurnCount } from '@/domain/timeline/turnStep';
import { useBranching } from '@/hooks/useBranching';
import { formatFullDate } from '@/i18n/formatDate';
import { formatMatchup } from '@/i18n/formatText';

interface Props {
  document: BoardDocument;
  meta: MatchMeta;
}

export function MatchSummary({ document, meta }: Props): ReactNode {
  const { t } = useTranslation();
  const branchAt = useBranching(document);
  const { board, snapshots } = document;
  const subtitle = formatMatchup(meta.opponentLabel, board.missionName, t);
  const losses = SIDES.map((side) => ({
    label: t('matches.sideLosses', { side }),
    value: getSideUnits(document, side).filter((unit) => unit.destroyed).length,
    color: SIDE_COLORS[side],
  }));

  return (
    <View style={styles.summary}>
      <View style={[layout.card, styles.summary]}>
        <View style={styles.heading}>
          <BoardThumbnail position={document} size={112} />
          <View style={[layout.fill, styles.text]}>
            <StatusChip label={t(`matches.results.${meta.result}`)} color={RESULT_COLORS[meta.result]} />
            <AppText variant="headline">{board.name}</AppText>
            {subtitle !== '' && <AppText variant="caption">{subtitle}</AppText>}
            <AppText variant="mono">{formatFullDate(meta.playedOn, t)}</AppText>
          </View>
        </View>
        {meta.notes !== '' && (
          <AppText variant="paragraph" color={COLORS.text}>
            {meta.notes}
          </AppText>
        )}
      </View>
      <StatTiles statistics={[{ label: t('common.turns'), value: getTurnCount(document) }, ...losses]} />
      {meta.result === 'unfinished' && snapshots.length > 0 && (
        <Button
          label={t('matches.continue')}
          icon="source-branch"
          variant="accent"
          onPress={() => branchAt(snapshots.length - 1)}
        />
      )}
      <SectionHeader icon="note-text-outline" title={t('matches.turnNotes')} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { alignItems: 'flex-start', gap: SPACING.xs },
});
