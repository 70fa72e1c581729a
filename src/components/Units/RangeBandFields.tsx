import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/components/Common/layoutStyles';
import { FormList } from '@/components/Forms/FormList';
import { FormNumberField } from '@/components/Forms/FormNumberField';
import { FormTextField } from '@/components/Forms/FormTextField';
import { RemoveRowButton } from '@/components/Forms/RemoveRowButton';
import { LIMITS } from '@/domain/board/limits';
import type { RangeBand } from '@/domain/board/types';

import type { UnitFormValues } from './useUnitForm';

const NEW_BAND: RangeBand = { label: '', minIn: 0, maxIn: 12 };

interface Props {
  control: Control<UnitFormValues>;
}

export function RangeBandFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'ranges' });

  return (
    <FormList
      icon="target"
      title={t('units.rangeBands')}
      addLabel={t('units.addRangeBand')}
      rowCount={fields.length}
      limit={LIMITS.rangeBandCount}
      onAdd={() => append(NEW_BAND)}
    >
      {fields.map(({ id }, index) => (
        <View key={id} style={[layout.card, layout.stack]}>
          <View style={layout.fieldRow}>
            <FormTextField
              control={control}
              name={`ranges.${index}.label`}
              label={t('common.label')}
              style={layout.fill}
            />
            <RemoveRowButton label={t('units.removeRangeBand')} onPress={() => remove(index)} />
          </View>
          <View style={layout.fieldRow}>
            <FormNumberField
              control={control}
              name={`ranges.${index}.minIn`}
              dependentName={`ranges.${index}.maxIn`}
              label={t('units.minRange')}
              style={layout.fill}
            />
            <FormNumberField
              control={control}
              name={`ranges.${index}.maxIn`}
              label={t('units.maxRange')}
              style={layout.fill}
            />
          </View>
        </View>
      ))}
    </FormList>
  );
}
