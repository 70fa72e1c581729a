import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/components/Common/layoutStyles';
import type { BoardSettings } from '@/domain/board/boardEdits';
import { LIMITS } from '@/domain/board/limits';

import { FormNumberField } from './FormNumberField';
import { FormTextField } from './FormTextField';

interface Props {
  control: Control<BoardSettings>;
}

export function BoardFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField control={control} name="name" label={t('common.name')} lengthLimit={LIMITS.nameLength} />
      <FormTextField control={control} name="missionName" label={t('boardForm.mission')} />
      <View style={layout.fieldRow}>
        <FormNumberField control={control} name="widthIn" label={t('boardForm.width')} style={layout.fill} />
        <FormNumberField
          control={control}
          name="heightIn"
          label={t('boardForm.height')}
          style={layout.fill}
        />
      </View>
    </>
  );
}
