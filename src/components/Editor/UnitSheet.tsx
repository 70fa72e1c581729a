import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Common/Button';
import { IconButton } from '@/components/Common/IconButton';
import { FormChoiceField } from '@/components/Forms/FormChoiceField';
import { FormSheet } from '@/components/Forms/FormSheet';
import { PilotCard } from '@/components/Units/PilotCard';
import { PilotSheet } from '@/components/Units/PilotSheet';
import { ProfileFields } from '@/components/Units/ProfileFields';
import { ProfilePreview } from '@/components/Units/ProfilePreview';
import { getSideOptions } from '@/components/Units/sideOptions';
import { useUnitForm, type UnitFormValues } from '@/components/Units/useUnitForm';
import { COLORS } from '@/constants/designTokens';
import { findPilot } from '@/domain/board/lookup';
import type { Unit } from '@/domain/board/types';
import { setUnitProfile } from '@/domain/board/unitEdits';
import { useRoster } from '@/hooks/useRoster';
import { formatUnitName } from '@/i18n/formatText';
import { useToastStore } from '@/store/useToastStore';

import type { DataState } from './useDataState';
import { useUnitCommands } from './useUnitCommands';

interface Props {
  dataState: DataState;
  unit: Unit;
  onClose: () => void;
}

export function UnitSheet({ dataState, unit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useToastStore((state) => state.showToast);
  const roster = useRoster();
  const commands = useUnitCommands(dataState, unit);
  const form = useUnitForm(unit, unit.side);
  const [isPilotSheetOpen, setIsPilotSheetOpen] = useState(false);
  const pilot = findPilot(dataState.document, unit);

  function saveUnit(values: UnitFormValues): void {
    dataState.applyEdit((document) => setUnitProfile(document, unit.id, values, values.side));
  }

  const saveAndDuplicate = form.handleSubmit((values) => {
    saveUnit(values);
    commands.duplicateUnit();
  });

  const saveToRoster = form.handleSubmit((values) => {
    roster.addTemplate(values);
    showToast('success', t('units.savedToRoster', { name: values.name }));
  });

  const actions = (
    <>
      <IconButton
        label={t('common.delete')}
        icon="trash-can-outline"
        color={COLORS.danger}
        onPress={commands.requestDeletion}
      />
      <IconButton label={t('common.duplicate')} icon="content-copy" onPress={saveAndDuplicate} />
    </>
  );

  return (
    <>
      <FormSheet
        form={form}
        title={t(`units.types.${unit.type}`)}
        subtitle={formatUnitName(unit, dataState.document.units)}
        preview={<ProfilePreview control={form.control} />}
        actions={actions}
        onSubmit={saveUnit}
        onClose={onClose}
      >
        <ProfileFields control={form.control}>
          <FormChoiceField
            control={form.control}
            name="side"
            label={t('units.sideLabel')}
            options={getSideOptions(t)}
          />
          {unit.type === 'mech' && <PilotCard pilot={pilot} onPress={() => setIsPilotSheetOpen(true)} />}
        </ProfileFields>
        {roster.status === 'ready' && (
          <Button
            label={t('units.saveToRoster')}
            icon="content-save-plus-outline"
            variant="secondary"
            onPress={saveToRoster}
          />
        )}
      </FormSheet>
      {isPilotSheetOpen && (
        <PilotSheet
          unit={unit}
          pilot={pilot}
          applyEdit={dataState.applyEdit}
          onClose={() => setIsPilotSheetOpen(false)}
        />
      )}
    </>
  );
}
