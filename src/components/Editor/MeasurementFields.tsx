import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/Common/FieldError';
import { layout } from '@/components/Common/layoutStyles';
import { TextField } from '@/components/Common/TextField';
import { SPACING } from '@/constants/designTokens';
import { createNumberSchema, getIssueConstraint } from '@/domain/board/constraints';
import type { Limit } from '@/domain/board/limits';
import type { BoardDocument } from '@/domain/board/types';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import type { ApplyEdit } from '@/hooks/useDocumentEditor';
import { useQuantityFormat } from '@/hooks/useQuantityFormat';
import { describeConstraint } from '@/i18n/describeConstraint';
import { useServices } from '@/services/ServicesContext';

/** The number pads of iOS have no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface MeasurementField {
  label: string;
  quantity: 'length' | 'angle';
  value: number;
  limit: Limit;
  setValue: (document: BoardDocument, value: number) => BoardDocument;
}

interface Draft {
  text: string;
  error: string | undefined;
  /** The stored value before typing began. */
  initialValue: number;
  mergeKey: string;
}

interface Props {
  fields: MeasurementField[];
  applyEdit: ApplyEdit;
}

/** Each valid keystroke shows on the board at once; invalid text stays in the field and restores the value. */
export function MeasurementFields({ fields, applyEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const displayUnit = useDisplayUnit();
  const formats = { length: useQuantityFormat('length'), angle: useQuantityFormat('angle') };
  const [draftsByLabel, setDraftsByLabel] = useState<Record<string, Draft | undefined>>({});

  function setDraft(field: MeasurementField, draft: Draft | undefined): void {
    setDraftsByLabel((drafts) => ({ ...drafts, [field.label]: draft }));
  }

  /** An invalid draft is ignored once a drag or an undo changes `field.value`. */
  function getDraft(field: MeasurementField): Draft | undefined {
    const draft = draftsByLabel[field.label];
    return draft?.error && draft.initialValue !== field.value ? undefined : draft;
  }

  function changeText(field: MeasurementField, text: string): void {
    const { initialValue, mergeKey } = getDraft(field) ?? { initialValue: field.value, mergeKey: createId() };
    const value = formats[field.quantity].parseText(text);
    const issue = createNumberSchema(
      field.quantity === 'length' ? 'length' : 'number',
      field.limit,
    ).safeParse(value).error?.issues[0];
    const error = issue && `${field.label}: ${describeConstraint(getIssueConstraint(issue), displayUnit, t)}`;
    setDraft(field, { text, error, initialValue, mergeKey });
    applyEdit((document) => (issue ? document : field.setValue(document, value)), mergeKey);
  }

  return (
    <>
      <View style={styles.row}>
        {fields.map((field) => {
          const draft = getDraft(field);
          const format = formats[field.quantity];
          const text = draft?.text ?? format.formatValue(field.value);
          return (
            <TextField
              key={field.label}
              label={field.label}
              value={text}
              suffix={format.suffix}
              error={draft?.error && ''}
              keyboardType={
                field.limit.min < 0 && field.quantity === 'length' ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'
              }
              selectTextOnFocus
              isMonospaced
              isCompact
              style={layout.fill}
              onChangeText={(newText) => changeText(field, newText)}
              onBlur={() => setDraft(field, draft?.error ? draft : undefined)}
            />
          );
        })}
      </View>
      <FieldError message={fields.map(getDraft).find((draft) => draft?.error)?.error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, marginBottom: 2 },
});
