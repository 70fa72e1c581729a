import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Common/Button';
import { layout } from '@/components/Common/layoutStyles';
import { FormList } from '@/components/Forms/FormList';
import { FormNumberField } from '@/components/Forms/FormNumberField';
import { FormSheet } from '@/components/Forms/FormSheet';
import { FormTextField } from '@/components/Forms/FormTextField';
import { RemoveRowButton } from '@/components/Forms/RemoveRowButton';
import { LIMITS } from '@/domain/board/limits';
import {
  pilotDraftSchema,
  removePilot,
  savePilot,
  toPilotDraft,
  type PilotDraft,
} from '@/domain/board/pilotEdits';
import type { Pilot, Unit } from '@/domain/board/types';
import type { ApplyEdit } from '@/hooks/useDocumentEditor';
import { useValidatedForm } from '@/hooks/useValidatedForm';

const NEW_PILOT: PilotDraft = {
  name: '',
  notes: '',
  dialSteps: [{ label: '', value: 1, sourceIndex: null }],
};

function DialStepFields({ control }: { control: Control<PilotDraft> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'dialSteps' });

  return (
    <FormList
      icon="knob"
      title={t('dial.title')}
      addLabel={t('pilot.addStep')}
      rowCount={fields.length}
      limit={LIMITS.dialStepCount}
      onAdd={() => append({ label: '', value: fields.length + 1, sourceIndex: null })}
    >
      {fields.map(({ id }, index) => (
        <View key={id} style={layout.fieldRow}>
          <FormTextField
            control={control}
            name={`dialSteps.${index}.label`}
            label={t('pilot.stepLabel', { number: index + 1 })}
            style={styles.stepLabel}
          />
          <FormNumberField
            control={control}
            name={`dialSteps.${index}.value`}
            label={t('pilot.stepValue', { number: index + 1 })}
            quantity="integer"
            style={layout.fill}
          />
          {fields.length > LIMITS.dialStepCount.min && (
            <RemoveRowButton
              label={t('pilot.removeStep', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          )}
        </View>
      ))}
    </FormList>
  );
}

interface Props {
  unit: Unit;
  pilot: Pilot | undefined;
  applyEdit: ApplyEdit;
  onClose: () => void;
}

export function PilotSheet({ unit, pilot, applyEdit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm(pilotDraftSchema, pilot ? toPilotDraft(pilot) : NEW_PILOT);

  function removeAndClose(): void {
    applyEdit((document) => removePilot(document, unit.id));
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t('pilot.title')}
      subtitle={unit.name}
      actions={pilot && <Button label={t('pilot.remove')} variant="danger" onPress={removeAndClose} />}
      onSubmit={(draft) => applyEdit((document, context) => savePilot(document, unit.id, draft, context))}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('pilot.name')}
        lengthLimit={LIMITS.nameLength}
      />
      <DialStepFields control={form.control} />
      <FormTextField control={form.control} name="notes" label={t('common.notes')} multiline />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  stepLabel: { flex: 1.6 },
});
