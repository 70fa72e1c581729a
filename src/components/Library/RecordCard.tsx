import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BoardThumbnail } from '@/components/Board/BoardThumbnail';
import { AppText } from '@/components/Common/AppText';
import { layout } from '@/components/Common/layoutStyles';
import { StatusChip } from '@/components/Common/StatusChip';
import { Touchable } from '@/components/Common/Touchable';
import { RESULT_COLORS, SPACING } from '@/constants/designTokens';
import type { BoardSummary } from '@/domain/board/boardSummary';
import { useStoredPosition } from '@/hooks/useStoredDocument';
import { formatEditedDate, formatFullDate } from '@/i18n/formatDate';
import { formatMatchup, joinParts } from '@/i18n/formatText';

/** Each mounted card loads its document for the thumbnail, so lists mount few beyond the visible ones. */
export const RECORD_LIST_PROPS = {
  initialNumToRender: 8,
  maxToRenderPerBatch: 4,
  windowSize: 3,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

export interface RecordCardProps {
  summary: BoardSummary;
  /** Shows the day of the match in place of the last edit. */
  showsMatchDate?: boolean;
}

interface Props extends RecordCardProps {
  onPress: () => void;
  /** The menu button. */
  children?: ReactNode;
}

export function RecordCard({ summary, showsMatchDate = false, onPress, children }: Props): ReactNode {
  const { t } = useTranslation();
  const position = useStoredPosition(summary);
  const { name, missionName, match } = summary;
  const result = match && t(`matches.results.${match.result}`);
  const subtitle = formatMatchup(match?.opponentLabel, missionName, t);
  const date =
    match && showsMatchDate ? formatFullDate(match.playedOn, t) : formatEditedDate(summary.updatedAt, t);
  const details = joinParts(date, t('library.turnCount', { count: summary.turnCount }));

  return (
    <View style={[layout.card, styles.card]}>
      <Touchable
        aria-label={name}
        accessibilityHint={joinParts(result, subtitle, details)}
        style={[layout.fill, styles.content]}
        onPress={onPress}
      >
        <BoardThumbnail position={position} size={72} />
        <View style={[layout.fill, styles.text]}>
          <View style={layout.row}>
            <AppText variant="title" numberOfLines={2} style={layout.shrink}>
              {name}
            </AppText>
            {match && (
              <StatusChip label={t(`matches.results.${match.result}`)} color={RESULT_COLORS[match.result]} />
            )}
          </View>
          <AppText variant="caption" numberOfLines={1}>
            {subtitle || t('library.noMission')}
          </AppText>
          <AppText variant="mono">{details}</AppText>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    paddingRight: SPACING.xs,
  },
  text: { gap: 3 },
});
