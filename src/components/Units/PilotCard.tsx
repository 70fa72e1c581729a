import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Common/Button';
import { Icon } from '@/components/Common/Icon';
import { IconTile } from '@/components/Common/IconTile';
import { layout } from '@/components/Common/layoutStyles';
import { ListRow } from '@/components/Common/ListRow';
import { COLORS } from '@/constants/designTokens';
import type { Pilot } from '@/domain/board/types';
import { formatDialStep, joinParts } from '@/i18n/formatText';

interface Props {
  pilot: Pilot | undefined;
  onPress: () => void;
}

export function PilotCard({ pilot, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  if (!pilot)
    return <Button label={t('pilot.add')} icon="account-plus-outline" variant="accent" onPress={onPress} />;
  return (
    <ListRow
      title={pilot.name}
      label={t('pilot.edit', { name: pilot.name })}
      description={joinParts(...pilot.dialSteps.map(formatDialStep))}
      leading={<IconTile icon="account-outline" />}
      trailing={<Icon name="pencil-outline" color={COLORS.textMuted} />}
      style={layout.card}
      onPress={onPress}
    />
  );
}
