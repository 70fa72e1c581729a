import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Common/Button';
import { ConfirmDialog } from '@/components/Common/ConfirmDialog';
import type { DocumentEdit, Unit } from '@/domain/board/types';
import { deleteUnit, setUnitDestroyed } from '@/domain/board/unitEdits';

import type { DataState } from './useDataState';

interface Props {
  dataState: DataState;
  unit: Unit;
}

export function DeleteUnitDialog({ dataState, unit }: Props): ReactNode {
  const { t } = useTranslation();

  function applyAndClose(edit: DocumentEdit): void {
    dataState.applyEdit(edit);
    dataState.setIsConfirmingDeletion(false);
    dataState.setSheet(null);
  }

  return (
    <ConfirmDialog
      title={t('units.deleteTitle')}
      message={t('units.deleteRecordedMessage', { name: unit.name })}
      confirmLabel={t('common.delete')}
      onConfirm={() => applyAndClose((document) => deleteUnit(document, unit.id))}
      onCancel={() => dataState.setIsConfirmingDeletion(false)}
    >
      {!unit.destroyed && (
        <Button
          label={t('units.markDestroyed')}
          icon="skull-outline"
          onPress={() => applyAndClose((document) => setUnitDestroyed(document, unit.id, true))}
        />
      )}
    </ConfirmDialog>
  );
}
