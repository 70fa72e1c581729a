import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuItem } from '@/components/Common/MenuSheet';
import { COLORS } from '@/constants/designTokens';
import type { BoardShape, ShapeRole } from '@/domain/board/shapes';
import { getShapeName } from '@/i18n/formatText';

import { SHAPE_ICONS } from './shapeIcons';

const ROLE_COLORS: Record<ShapeRole, string> = {
  terrain: COLORS.text,
  objective: COLORS.objective,
  deployA: COLORS.sideA,
  deployB: COLORS.sideB,
};

interface Props {
  shapes: BoardShape[];
  onSelect: (shape: BoardShape) => void;
  onClose: () => void;
}

/** Selects any shape by name, including one that lies under a unit. */
export function ShapeListSheet({ shapes, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const items = shapes.map((shape): MenuItem => ({
    label: getShapeName(shape, t),
    icon: SHAPE_ICONS[shape.role === 'objective' ? 'objective' : shape.geometry.shape],
    color: ROLE_COLORS[shape.role],
    onPress: () => onSelect(shape),
  }));
  return <MenuSheet title={t('editor.shapeList')} items={items} onClose={onClose} />;
}
