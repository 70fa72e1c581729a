import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { TextLine } from '@/components/Board/labels/BoardText';
import { BOARD_FONT_SIZE, estimateTextWidth } from '@/components/Board/labels/textMetrics';
import { useProjection } from '@/components/Board/ProjectionContext';
import { TokenShape } from '@/components/Board/shapes/TokenShape';
import { SvgLayer } from '@/components/Board/SvgLayer';
import { COLORS, SIDE_COLORS } from '@/constants/designTokens';
import { getUnitBadge } from '@/domain/board/unitBadges';
import type { DisplayUnit } from '@/domain/preferences';
import type { TurnStep } from '@/domain/timeline/turnStep';
import { getViewportBounds } from '@/domain/view/camera';
import type { BoardScene } from '@/domain/view/scene';
import { formatBoardSize, formatTurnStep, joinParts } from '@/i18n/formatText';

import { LegendKey } from './LegendKey';
import { layOutLegend, LEGEND_MARGIN_PT, UNIT_NAME_INDENT_PT } from './legendLayout';

const TITLE_FONT_SIZE = 19;
const TOKEN_RADIUS_PT = 8;

interface Props {
  scene: BoardScene;
  turnStep: TurnStep;
  /** Points per inch in the map above. */
  mapScale: number;
  displayUnit: DisplayUnit;
}

export function Legend({ scene, turnStep, mapScale, displayUnit }: Props): ReactNode {
  const { t } = useTranslation();
  const { viewport } = useProjection();
  const { board, units } = scene.position;
  const { columnWidth, entries } = layOutLegend(scene.position, viewport.width);
  const textWidth = viewport.width - 2 * LEGEND_MARGIN_PT;
  const subtitle = joinParts(
    formatTurnStep(turnStep, t),
    formatBoardSize(board, displayUnit),
    board.missionName,
  );
  const fitFontSize = (text: string, maxSize: number): number =>
    Math.min(maxSize, (BOARD_FONT_SIZE * textWidth) / estimateTextWidth(text));

  return (
    <>
      <SvgLayer bounds={getViewportBounds(viewport)} strokeMarginPt={0}>
        <Rect width={viewport.width} height={viewport.height} fill={COLORS.surface} />
        <Rect width={viewport.width} height={2} fill={COLORS.primary} />
        {entries.map(({ unit, start }) => (
          <TokenShape
            key={unit.id}
            center={{ x: start.x + TOKEN_RADIUS_PT, y: start.y + 1 }}
            radius={TOKEN_RADIUS_PT}
            type={unit.type}
            side={unit.side}
            destroyed={unit.destroyed}
          />
        ))}
      </SvgLayer>
      <TextLine
        text={board.name}
        start={{ x: LEGEND_MARGIN_PT, y: 27 }}
        width={textWidth}
        fontSize={fitFontSize(board.name, TITLE_FONT_SIZE)}
        font="bold"
        color={COLORS.text}
      />
      <TextLine
        text={subtitle}
        start={{ x: LEGEND_MARGIN_PT, y: 50 }}
        width={textWidth}
        fontSize={fitFontSize(subtitle, 12)}
        color={COLORS.primary}
      />
      <LegendKey
        centerY={80}
        hasThreatMap={scene.threat !== null}
        mapScale={mapScale}
        displayUnit={displayUnit}
      />
      {entries.map(({ unit, start }) => (
        <Fragment key={unit.id}>
          <TextLine
            text={getUnitBadge(unit, units)}
            start={{ ...start, x: start.x + 23 }}
            width={26}
            font="mono"
            color={SIDE_COLORS[unit.side]}
          />
          <TextLine
            text={unit.name}
            start={{ ...start, x: start.x + UNIT_NAME_INDENT_PT - 4 }}
            width={columnWidth - UNIT_NAME_INDENT_PT}
            color={unit.destroyed ? COLORS.textMuted : COLORS.text}
          />
        </Fragment>
      ))}
    </>
  );
}
