import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Common/Icon';
import { MenuSheet } from '@/components/Common/MenuSheet';
import { SegmentedControl } from '@/components/Common/SegmentedControl';
import type { BoardShape } from '@/domain/board/shapes';
import type { Symmetry } from '@/domain/board/symmetry';
import { getShapeName } from '@/i18n/formatText';

const SYMMETRIES: { symmetry: Symmetry; icon: IconName }[] = [
  { symmetry: 'rotate', icon: 'autorenew' },
  { symmetry: 'mirrorLeftRight', icon: 'flip-horizontal' },
  { symmetry: 'mirrorTopBottom', icon: 'flip-vertical' },
];
const SCOPES = ['selected', 'all'] as const;

interface Props {
  shapes: BoardShape[];
  /** When set, the user chooses between this shape and all `shapes`. */
  selectedShape?: BoardShape;
  onCopy: (shapes: BoardShape[], symmetry: Symmetry) => void;
  onClose: () => void;
}

export function SymmetrySheet({ shapes, selectedShape, onCopy, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('selected');
  const singleShape = scope === 'selected' ? selectedShape : undefined;
  const items = SYMMETRIES.map(({ symmetry, icon }) => ({
    label: t(`symmetry.kinds.${symmetry}`),
    description: t(`symmetry.descriptions.${symmetry}`),
    icon,
    onPress: () => onCopy(singleShape ? [singleShape] : shapes, symmetry),
  }));

  return (
    <MenuSheet
      title={t('symmetry.title')}
      subtitle={singleShape ? getShapeName(singleShape, t) : t('symmetry.allSubtitle')}
      items={items}
      onClose={onClose}
    >
      {selectedShape && (
        <SegmentedControl
          label={t('symmetry.scope')}
          options={SCOPES.map((value) => ({ value, label: t(`symmetry.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
    </MenuSheet>
  );
}
