import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Common/Button';
import { ConfirmDialog } from '@/components/Common/ConfirmDialog';
import { layout } from '@/components/Common/layoutStyles';
import { Sheet } from '@/components/Common/Sheet';

interface Props<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  title: string;
  subtitle?: string;
  preview?: ReactNode;
  submitLabel?: string;
  /** Icon buttons beside the submit button. */
  actions?: ReactNode;
  /** Called with valid values. The sheet then closes. */
  onSubmit: (values: Values) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet around `form` that asks before it discards changes. */
export function FormSheet<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { form, title, subtitle, preview, submitLabel, actions, onSubmit, onClose, children } = props;
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submitForm = form.handleSubmit((values) => {
    onClose();
    onSubmit(values);
  });

  const footer = (
    <View style={layout.row}>
      {actions}
      <Button label={submitLabel ?? t('common.save')} style={layout.fill} onPress={submitForm} />
    </View>
  );

  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitle}
        preview={preview}
        footer={footer}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        {children}
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
