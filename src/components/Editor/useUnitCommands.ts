import { useTranslation } from 'react-i18next';

import { canAddUnits, duplicateUnit } from '@/domain/board/addUnits';
import { LIMITS } from '@/domain/board/limits';
import type { Unit } from '@/domain/board/types';
import { deleteUnit, isUnitRecorded } from '@/domain/board/unitEdits';
import { useToastStore } from '@/store/useToastStore';

import type { DataState } from './useDataState';

interface UnitCommands {
  duplicateUnit: () => void;
  /** Deletes the unit, after asking if that would change recorded steps. */
  requestDeletion: () => void;
}

export function useUnitCommands(dataState: DataState, unit: Unit): UnitCommands {
  const { t } = useTranslation();
  const showToast = useToastStore((state) => state.showToast);

  return {
    duplicateUnit: () => {
      if (!canAddUnits(dataState.document, 1)) {
        showToast('warning', t('limits.unitCount', LIMITS.unitCount));
        return;
      }
      const { units } = dataState.applyEdit((document, context) => duplicateUnit(document, unit.id, context));
      dataState.setSelection({ id: units[units.length - 1].id });
      dataState.setSheet(null);
    },
    requestDeletion: () => {
      if (isUnitRecorded(dataState.document, unit.id)) {
        dataState.setIsConfirmingDeletion(true);
        return;
      }
      dataState.applyEdit((document) => deleteUnit(document, unit.id));
      dataState.setSheet(null);
    },
  };
}
