import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/Common/AppText';
import { Banner } from '@/components/Common/Banner';
import { Button } from '@/components/Common/Button';
import { ChoiceField } from '@/components/Common/ChoiceField';
import { Sheet } from '@/components/Common/Sheet';
import { BoardPickerSheet } from '@/components/Library/BoardPickerSheet';
import { getSideOptions } from '@/components/Units/sideOptions';
import { canAddUnits, copySide, getSideUnits } from '@/domain/board/addUnits';
import { LIMITS } from '@/domain/board/limits';
import type { BoardDocument, Side } from '@/domain/board/types';

import type { DataState } from './useDataState';

interface Props {
  dataState: DataState;
  onClose: () => void;
}

/** Brings in a whole side from another board: first the board is picked, then the sides. */
export function CopySideSheet({ dataState, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [source, setSource] = useState<BoardDocument | null>(null);
  const [sides, setSides] = useState<{ from: Side; to: Side }>({ from: 'A', to: 'A' });

  if (!source) {
    return (
      <BoardPickerSheet
        title={t('copySide.title')}
        subtitle={t('copySide.chooseBoard')}
        emptyTitle={t('copySide.emptyTitle')}
        emptyMessage={t('copySide.emptyMessage')}
        isEligible={(summary) => summary.id !== dataState.document.board.id}
        onPick={setSource}
        onClose={onClose}
      />
    );
  }

  const units = getSideUnits(source, sides.from);
  const doUnitsFit = canAddUnits(dataState.document, units.length);
  const addUnits = (): void => {
    dataState.applyEdit((document, context) => copySide(document, source, sides, context));
    onClose();
  };

  return (
    <Sheet
      title={t('copySide.title')}
      subtitle={source.board.name}
      footer={
        <Button
          label={t('copySide.confirm', { count: units.length })}
          isDisabled={units.length === 0 || !doUnitsFit}
          onPress={addUnits}
        />
      }
      onClose={onClose}
    >
      <ChoiceField
        label={t('copySide.from')}
        options={getSideOptions(t)}
        value={sides.from}
        onChange={(side) => setSides({ from: side, to: side })}
      />
      <AppText variant="paragraph">
        {units.map((unit) => unit.name).join(t('common.listSeparator')) || t('copySide.noUnits')}
      </AppText>
      <ChoiceField
        label={t('copySide.to')}
        options={getSideOptions(t)}
        value={sides.to}
        onChange={(to) => setSides({ ...sides, to })}
      />
      {!doUnitsFit && <Banner tone="warning" message={t('limits.unitCount', LIMITS.unitCount)} />}
    </Sheet>
  );
}
