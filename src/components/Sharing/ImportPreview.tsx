import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BoardThumbnail } from '@/components/Board/BoardThumbnail';
import { AppText } from '@/components/Common/AppText';
import { layout } from '@/components/Common/layoutStyles';
import { StatTiles } from '@/components/Common/StatTiles';
import { StatusChip } from '@/components/Common/StatusChip';
import { COLORS, SPACING } from '@/constants/designTokens';
import type { BoardDocument } from '@/domain/board/types';
import { getTurnCount } from '@/domain/timeline/turnStep';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { formatBoardSize, joinParts } from '@/i18n/formatText';

interface Props {
  document: BoardDocument;
}

export function ImportPreview({ document }: Props): ReactNode {
  const { t } = useTranslation();
  const displayUnit = useDisplayUnit();
  const thumbnailSize = useIsShortScreen() ? 120 : 270;
  const { board } = document;
  const statistics = [
    { label: t('common.terrain'), value: document.terrain.length },
    { label: t('common.units'), value: document.units.length },
    { label: t('common.turns'), value: getTurnCount(document) },
  ];

  return (
    <>
      <View style={[layout.card, styles.card]}>
        <BoardThumbnail position={document} size={thumbnailSize} />
        <View style={[layout.row, styles.caption]}>
          <View style={layout.fill}>
            <AppText variant="headline">{board.name}</AppText>
            <AppText variant="caption">
              {joinParts(board.missionName, formatBoardSize(board, displayUnit))}
            </AppText>
          </View>
          <StatusChip label={t(`library.kinds.${board.kind}`)} color={COLORS.sideA} />
        </View>
      </View>
      <StatTiles statistics={statistics} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md },
  caption: { alignSelf: 'stretch' },
});
