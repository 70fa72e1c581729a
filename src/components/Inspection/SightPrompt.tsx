import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/Common/IconTile';
import { DockPanel } from '@/components/Workspace/DockPanel';
import type { SightStatus } from '@/domain/rules/lineOfSight';
import type { SightOverlay } from '@/domain/view/scene';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface Props {
  sight: SightOverlay | null;
}

export function SightPrompt({ sight }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t(sight ? 'sight.chooseTarget' : 'sight.chooseSource');
  const statuses = sight?.enemyStatuses ?? [];
  const countEnemies = (status: SightStatus): number =>
    statuses.filter((enemy) => enemy.status === status).length;
  const description =
    statuses.length > 0
      ? t('sight.enemyCounts', {
          clear: countEnemies('clear'),
          partial: countEnemies('partial'),
          blocked: countEnemies('blocked'),
        })
      : t('board.chooseUnitHint');
  useAnnouncement(title);

  return <DockPanel leading={<IconTile icon="eye-outline" />} title={title} description={description} />;
}
