import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/Common/MenuSheet';
import { SegmentedControl } from '@/components/Common/SegmentedControl';
import { getSideOptions } from '@/components/Units/sideOptions';
import { ZONE_ROLES, type ShapeRole } from '@/domain/board/shapes';
import type { Marker, Side } from '@/domain/board/types';
import type { ShapeKind } from '@/domain/geometry/outline';

import { SHAPE_ICONS } from './shapeIcons';

const SHAPE_KINDS: ShapeKind[] = ['rect', 'circle', 'polygon'];

interface Props {
  markers: Marker[];
  onStart: (role: ShapeRole, kind: ShapeKind) => void;
  onClose: () => void;
}

export function ZoneSheet({ markers, onStart, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [side, setSide] = useState<Side>(markers.some((marker) => marker.type === ZONE_ROLES.A) ? 'B' : 'A');
  const items = SHAPE_KINDS.map((kind) => ({
    label: t(`shapes.${kind}`),
    description: t(`editor.zoneShapes.${kind}`),
    icon: SHAPE_ICONS[kind],
    onPress: () => onStart(ZONE_ROLES[side], kind),
  }));

  return (
    <MenuSheet title={t('editor.zoneTitle')} items={items} onClose={onClose}>
      <SegmentedControl
        label={t('units.sideLabel')}
        options={getSideOptions(t)}
        value={side}
        onChange={setSide}
      />
    </MenuSheet>
  );
}
