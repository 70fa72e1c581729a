import { Fragment, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { COLORS, SIDE_COLORS } from '@/constants/designTokens';
import { getBoardBounds } from '@/domain/board/boardArea';
import type { BoardSize, Unit } from '@/domain/board/types';
import { getCircleBounds } from '@/domain/geometry/bounds';
import { getAreaAngle, getMaxReach } from '@/domain/rules/effectAreas';
import { toScreenBounds, toScreenPoint } from '@/domain/view/camera';

import { useDraggedUnitId } from '../gestures/DragContext';
import { DragFollower } from '../gestures/DragFollower';
import { useProjection } from '../ProjectionContext';
import { SvgLayer } from '../SvgLayer';
import { createCirclePath, createSectorPath } from '../svgPaths';

/** A drag brings off-screen parts of a ring into view. More than this would cost too large a bitmap. */
const DRAG_OVERSCAN_PT = 220;

type RingSource = Pick<Unit, 'x' | 'y' | 'facingDeg' | 'side' | 'baseRadiusIn' | 'ranges' | 'effectAreas'>;

export function RingShapes({ unit }: { unit: RingSource }): ReactNode {
  const { camera } = useProjection();
  const center = toScreenPoint(unit, camera);
  const color = SIDE_COLORS[unit.side];
  const toRadius = (rangeIn: number): number => (unit.baseRadiusIn + rangeIn) * camera.scale;

  return (
    <>
      {unit.ranges.map(({ minIn, maxIn }, index) => {
        const outerPath = createCirclePath(center, toRadius(maxIn));
        const holePath = minIn > 0 ? createCirclePath(center, toRadius(minIn)) : '';
        return (
          <Fragment key={index}>
            <Path d={outerPath + holePath} fill={color} fillOpacity={0.09} fillRule="evenodd" />
            <Path d={outerPath} stroke={color} strokeOpacity={0.85} strokeWidth={1.2} />
            {minIn > 0 && <Path d={holePath} stroke={color} strokeOpacity={0.85} strokeDasharray="3 3" />}
          </Fragment>
        );
      })}
      {unit.effectAreas.map((area, index) => (
        <Path
          key={index}
          d={createSectorPath(center, toRadius(area.sizeIn), unit.facingDeg, getAreaAngle(area))}
          fill={COLORS.effectArea}
          fillOpacity={0.14}
          stroke={COLORS.effectArea}
          strokeWidth={1.2}
          strokeDasharray="7 3"
        />
      ))}
    </>
  );
}

interface Props {
  board: BoardSize;
  units: Unit[];
}

/** Range rings and effect areas, cut at the board's edge. Those of a dragged unit move with it as their own view. */
export function RingLayer({ board, units }: Props): ReactNode {
  const { camera } = useProjection();
  const draggedUnitId = useDraggedUnitId();
  const stationaryUnits = units.filter((unit) => unit.id !== draggedUnitId);
  const draggedUnit = units.find((unit) => unit.id === draggedUnitId);

  return (
    <>
      {stationaryUnits.length > 0 && (
        <SvgLayer bounds={toScreenBounds(getBoardBounds(board), camera)} strokeMarginPt={0}>
          {stationaryUnits.map((unit) => (
            <RingShapes key={unit.id} unit={unit} />
          ))}
        </SvgLayer>
      )}
      {draggedUnit && (
        <DragFollower unitId={draggedUnit.id}>
          <SvgLayer
            bounds={toScreenBounds(getCircleBounds(draggedUnit, getMaxReach(draggedUnit)), camera)}
            overscanPt={DRAG_OVERSCAN_PT}
          >
            <RingShapes unit={draggedUnit} />
          </SvgLayer>
        </DragFollower>
      )}
    </>
  );
}
