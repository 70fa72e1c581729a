import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/components/Common/layoutStyles';
import { FormNumberField } from '@/components/Forms/FormNumberField';
import { FormTextField } from '@/components/Forms/FormTextField';
import { LIMITS } from '@/domain/board/limits';

import { EffectAreaFields } from './EffectAreaFields';
import { RangeBandFields } from './RangeBandFields';
import type { UnitFormValues } from './useUnitForm';

interface Props {
  control: Control<UnitFormValues>;
  /** The fields after the name that only a unit or only a template has. */
  children: ReactNode;
}

export function ProfileFields({ control, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField control={control} name="name" label={t('common.name')} lengthLimit={LIMITS.nameLength} />
      {children}
      <View style={layout.fieldRow}>
        <FormNumberField
          control={control}
          name="baseRadiusIn"
          label={t('units.baseRadius')}
          style={layout.fill}
        />
        <FormNumberField control={control} name="moveIn" label={t('units.move')} style={layout.fill} />
      </View>
      <RangeBandFields control={control} />
      <EffectAreaFields control={control} />
    </>
  );
}
