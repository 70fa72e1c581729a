import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Common/Button';
import type { IconName } from '@/components/Common/Icon';
import { layout } from '@/components/Common/layoutStyles';
import { SectionHeader } from '@/components/Common/SectionHeader';
import type { Limit } from '@/domain/board/limits';

interface Props {
  icon: IconName;
  title: string;
  addLabel: string;
  rowCount: number;
  limit: Limit;
  onAdd: () => void;
  children: ReactNode;
}

/** A form section of repeated rows with a button that adds one. */
export function FormList({ icon, title, addLabel, rowCount, limit, onAdd, children }: Props): ReactNode {
  const { t } = useTranslation();
  const limitReason = rowCount >= limit.max ? t('limits.rowCount', { ...limit }) : undefined;

  return (
    <View style={layout.stack}>
      <SectionHeader icon={icon} title={title} />
      {children}
      <Button
        label={addLabel}
        caption={limitReason}
        icon="plus"
        variant="secondary"
        isDisabled={limitReason !== undefined}
        onPress={onAdd}
      />
    </View>
  );
}
