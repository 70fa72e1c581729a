import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { TerrainShape } from '@/components/Board/shapes/TerrainShape';
import { TokenShape } from '@/components/Board/shapes/TokenShape';
import { createLinePath } from '@/components/Board/svgPaths';
import { Button } from '@/components/Common/Button';
import { EmptyState } from '@/components/Common/EmptyState';
import { COLORS } from '@/constants/designTokens';
import { createRect } from '@/domain/geometry/transform';
import { IDENTITY_CAMERA } from '@/domain/view/camera';
import { openImport } from '@/navigation';

const MECH_CENTER = { x: 0, y: 0 };
const DRONE_CENTER = { x: 68, y: -53 };

const DRAWING = (
  <>
    <TerrainShape
      piece={{ ...createRect(-76, -56, 42, 24, 340), heightClass: 'tall', blocksLos: true }}
      camera={IDENTITY_CAMERA}
    />
    <Path d={createLinePath([MECH_CENTER, DRONE_CENTER])} stroke={COLORS.success} strokeWidth={2} />
    <TokenShape center={MECH_CENTER} radius={19} type="mech" side="A" facingDeg={52} badge="A1" />
    <TokenShape center={DRONE_CENTER} radius={14} type="drone" side="B" facingDeg={232} badge="B1" />
  </>
);

interface Props {
  onCreate: () => void;
}

export function EmptyLibrary({ onCreate }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState drawing={DRAWING} title={t('library.emptyTitle')} message={t('library.emptyMessage')}>
      <Button label={t('boardForm.newTitle')} icon="plus" onPress={onCreate} />
      <Button label={t('import.title')} icon="tray-arrow-down" variant="secondary" onPress={openImport} />
    </EmptyState>
  );
}
