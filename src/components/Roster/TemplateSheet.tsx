import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/Common/ConfirmDialog';
import { IconButton } from '@/components/Common/IconButton';
import { FormChoiceField } from '@/components/Forms/FormChoiceField';
import { FormSheet } from '@/components/Forms/FormSheet';
import { ProfileFields } from '@/components/Units/ProfileFields';
import { ProfilePreview } from '@/components/Units/ProfilePreview';
import { useUnitForm } from '@/components/Units/useUnitForm';
import { COLORS } from '@/constants/designTokens';
import type { UnitProfile, UnitTemplate, UnitType } from '@/domain/board/types';
import { useRoster } from '@/hooks/useRoster';
import { useToastStore } from '@/store/useToastStore';

const UNIT_TYPES: UnitType[] = ['mech', 'drone'];
const NEW_PROFILE: Omit<UnitProfile, 'type'> = {
  name: '',
  baseRadiusIn: 1.5,
  moveIn: 6,
  ranges: [],
  effectAreas: [],
};

interface Props {
  /** Absent for a new template, which starts as `initialType`. */
  template?: UnitTemplate;
  initialType?: UnitType;
  onClose: () => void;
}

export function TemplateSheet({ template, initialType = 'mech', onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useToastStore((state) => state.showToast);
  const roster = useRoster();
  const form = useUnitForm(template ?? { ...NEW_PROFILE, type: initialType });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const duplicateTemplate = form.handleSubmit((values) => {
    roster.addTemplate(values);
    showToast('success', t('common.duplicated', { name: values.name }));
    onClose();
  });

  const actions = template && (
    <>
      <IconButton
        label={t('common.delete')}
        icon="trash-can-outline"
        color={COLORS.danger}
        onPress={() => setIsConfirmingDelete(true)}
      />
      <IconButton label={t('common.duplicate')} icon="content-copy" onPress={duplicateTemplate} />
    </>
  );

  return (
    <>
      <FormSheet
        form={form}
        title={t(template ? 'roster.edit' : 'roster.create')}
        subtitle={t('roster.subtitle')}
        preview={<ProfilePreview control={form.control} />}
        actions={actions}
        onSubmit={(values) =>
          template ? roster.updateTemplate(template.id, values) : roster.addTemplate(values)
        }
        onClose={onClose}
      >
        <ProfileFields control={form.control}>
          <FormChoiceField
            control={form.control}
            name="type"
            label={t('units.type')}
            options={UNIT_TYPES.map((value) => ({ value, label: t(`units.types.${value}`) }))}
          />
        </ProfileFields>
      </FormSheet>
      {template && isConfirmingDelete && (
        <ConfirmDialog
          title={t('units.deleteTitle')}
          message={t('roster.deleteMessage', { name: template.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            roster.deleteTemplate(template.id);
            onClose();
          }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
