import type { ReactNode } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/components/Common/layoutStyles';
import { SegmentedControl } from '@/components/Common/SegmentedControl';
import { FormList } from '@/components/Forms/FormList';
import { FormNumberField } from '@/components/Forms/FormNumberField';
import { FormTextField } from '@/components/Forms/FormTextField';
import { RemoveRowButton } from '@/components/Forms/RemoveRowButton';
import { LIMITS } from '@/domain/board/limits';
import type { EffectArea } from '@/domain/board/types';

import type { UnitFormValues } from './useUnitForm';

const NEW_AREA: EffectArea = { label: '', shape: 'circle', sizeIn: 3, angleDeg: null };
const AREA_SHAPES: EffectArea['shape'][] = ['circle', 'cone'];
const DEFAULT_CONE_ANGLE_DEG = 90;

interface Props {
  control: Control<UnitFormValues>;
}

export function EffectAreaFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove, update } = useFieldArray({ control, name: 'effectAreas' });
  const typedAreas = useWatch({ control, name: 'effectAreas' });
  const shapeOptions = AREA_SHAPES.map((value) => ({ value, label: t(`shapes.${value}`) }));

  function changeShape(index: number, shape: EffectArea['shape']): void {
    if (shape === typedAreas[index].shape) return;
    update(index, {
      ...typedAreas[index],
      shape,
      angleDeg: shape === 'cone' ? DEFAULT_CONE_ANGLE_DEG : null,
    });
  }

  return (
    <FormList
      icon="signal-variant"
      title={t('units.effectAreas')}
      addLabel={t('units.addEffectArea')}
      rowCount={fields.length}
      limit={LIMITS.effectAreaCount}
      onAdd={() => append(NEW_AREA)}
    >
      {fields.map(({ id, shape }, index) => (
        <View key={id} style={[layout.card, layout.stack]}>
          <View style={layout.fieldRow}>
            <FormTextField
              control={control}
              name={`effectAreas.${index}.label`}
              label={t('common.label')}
              style={layout.fill}
            />
            <RemoveRowButton label={t('units.removeEffectArea')} onPress={() => remove(index)} />
          </View>
          <SegmentedControl
            label={t('units.areaShape')}
            options={shapeOptions}
            value={shape}
            onChange={(value) => changeShape(index, value)}
          />
          <View style={layout.fieldRow}>
            <FormNumberField
              control={control}
              name={`effectAreas.${index}.sizeIn`}
              label={t('units.areaSize')}
              style={layout.fill}
            />
            {shape === 'cone' && (
              <FormNumberField
                control={control}
                name={`effectAreas.${index}.angleDeg`}
                label={t('editor.measurements.angle')}
                quantity="angle"
                style={layout.fill}
              />
            )}
          </View>
        </View>
      ))}
    </FormList>
  );
}
