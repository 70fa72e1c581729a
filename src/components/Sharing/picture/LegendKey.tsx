import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';

import { BoardText, TextLine } from '@/components/Board/labels/BoardText';
import { getTickStep } from '@/components/Board/labels/EdgeRulers';
import { useProjection } from '@/components/Board/ProjectionContext';
import { MarkerShape } from '@/components/Board/shapes/MarkerShape';
import { TerrainShape } from '@/components/Board/shapes/TerrainShape';
import { SvgLayer } from '@/components/Board/SvgLayer';
import { COLORS, THREAT_LEVELS } from '@/constants/designTokens';
import { HEIGHT_CLASSES } from '@/domain/board/types';
import { createCircle, createRect } from '@/domain/geometry/transform';
import { toStoredLength } from '@/domain/input/lengths';
import type { DisplayUnit } from '@/domain/preferences';
import { IDENTITY_CAMERA } from '@/domain/view/camera';

import { LEGEND_MARGIN_PT } from './legendLayout';

const ENTRY_WIDTH_PT = 84;
const SWATCH_SIZE_PT = 18;

interface Props {
  centerY: number;
  hasThreatMap: boolean;
  mapScale: number;
  displayUnit: DisplayUnit;
}

/** The row of the legend with the terrain key and the scale bar. */
export function LegendKey({ centerY, hasThreatMap, mapScale, displayUnit }: Props): ReactNode {
  const { t } = useTranslation();
  const { viewport } = useProjection();
  const top = centerY - SWATCH_SIZE_PT / 2;
  const getEntryLeft = (index: number): number => LEGEND_MARGIN_PT + index * ENTRY_WIDTH_PT;

  const entries: { label: string; renderSwatch: (left: number) => ReactNode }[] = [
    ...HEIGHT_CLASSES.map((heightClass) => ({
      label: t(`editor.heights.${heightClass}`),
      renderSwatch: (left: number) => (
        <TerrainShape
          piece={{ ...createRect(left, top, SWATCH_SIZE_PT, SWATCH_SIZE_PT), heightClass, blocksLos: true }}
          camera={IDENTITY_CAMERA}
        />
      ),
    })),
    {
      label: t('shapes.objective'),
      renderSwatch: (left) => (
        <MarkerShape
          marker={{
            type: 'objective',
            geometry: createCircle(left + SWATCH_SIZE_PT / 2, centerY, SWATCH_SIZE_PT / 2),
          }}
          camera={IDENTITY_CAMERA}
        />
      ),
    },
  ];
  if (hasThreatMap) {
    const stripeWidth = SWATCH_SIZE_PT / THREAT_LEVELS.length;
    entries.push({
      label: t('export.threatKey'),
      renderSwatch: (left) =>
        THREAT_LEVELS.map(({ color }, index) => (
          <Rect
            key={color}
            x={left + index * stripeWidth}
            y={top}
            width={stripeWidth}
            height={SWATCH_SIZE_PT}
            fill={color}
          />
        )),
    });
  }

  const scaleLength = getTickStep(mapScale, displayUnit);
  const barWidth = toStoredLength(scaleLength, displayUnit) * mapScale;
  const barLeft = viewport.width - LEGEND_MARGIN_PT - barWidth;

  return (
    <>
      <SvgLayer bounds={{ minX: 0, minY: top, maxX: viewport.width, maxY: top + SWATCH_SIZE_PT }}>
        {entries.map(({ label, renderSwatch }, index) => (
          <Fragment key={label}>{renderSwatch(getEntryLeft(index))}</Fragment>
        ))}
        <Path d={`M${barLeft} ${centerY + 2}v5h${barWidth}v-5`} stroke={COLORS.text} strokeWidth={1.5} />
      </SvgLayer>
      {entries.map(({ label }, index) => (
        <TextLine
          key={label}
          text={label}
          start={{ x: getEntryLeft(index) + SWATCH_SIZE_PT + 7, y: centerY }}
          width={ENTRY_WIDTH_PT}
          color={COLORS.textMuted}
        />
      ))}
      <TextLine
        text={t('export.dashedKey')}
        start={{ x: LEGEND_MARGIN_PT, y: centerY + 22 }}
        width={viewport.width}
        fontSize={9.5}
        color={COLORS.textMuted}
      />
      <BoardText
        text={`${scaleLength} ${displayUnit}`}
        center={{ x: barLeft + barWidth / 2, y: centerY - 4 }}
        color={COLORS.text}
      />
    </>
  );
}
