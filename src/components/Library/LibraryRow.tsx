import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/Common/IconButton';
import { MenuSheet, type MenuItem } from '@/components/Common/MenuSheet';
import { NameSheet } from '@/components/Forms/NameSheet';
import { COLORS } from '@/constants/designTokens';
import { renameBoard, setUpdatedAt } from '@/domain/board/boardEdits';
import { copyDocument } from '@/domain/board/documentCopies';
import { LIMITS } from '@/domain/board/limits';
import type { DocumentEdit } from '@/domain/board/types';
import { openExport, openRecord } from '@/navigation';
import { useLibraryStore } from '@/store/useLibraryStore';

import { DeleteRecordDialog } from './DeleteRecordDialog';
import { RecordCard, type RecordCardProps } from './RecordCard';
import { UnreadableRow } from './UnreadableRow';

/** A board or match log with its row actions. */
export function LibraryRow({ summary, showsMatchDate }: RecordCardProps): ReactNode {
  const { t } = useTranslation();
  const { id, name, kind } = summary;
  const isUnreadable = useLibraryStore((state) => state.unreadableIds.includes(id));
  const loadDocument = useLibraryStore((state) => state.loadDocument);
  const saveDocument = useLibraryStore((state) => state.saveDocument);
  const [sheet, setSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);

  async function saveEditedDocument(edit: DocumentEdit): Promise<void> {
    const document = await loadDocument(id);
    if (document) saveDocument((context) => edit(document, context));
  }

  const duplicateRecord = (): Promise<void> =>
    saveEditedDocument((document, context) => copyDocument(document, context, t('library.copySuffix')));
  const renameRecord = (newName: string): Promise<void> =>
    saveEditedDocument((document, context) =>
      setUpdatedAt(renameBoard(document, newName), context.timestamp),
    );

  const menuItems: MenuItem[] = [
    { label: t('library.open'), icon: 'arrow-right', onPress: () => openRecord(id, kind) },
    { label: t('common.duplicate'), icon: 'content-copy', onPress: duplicateRecord },
    { label: t('common.rename'), icon: 'pencil-outline', onPress: () => setSheet('rename') },
    { label: t('export.title'), icon: 'export-variant', onPress: () => openExport(id) },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      color: COLORS.danger,
      onPress: () => setSheet('delete'),
    },
  ];

  if (isUnreadable) return <UnreadableRow boardId={id} name={name} />;
  return (
    <RecordCard summary={summary} showsMatchDate={showsMatchDate} onPress={() => openRecord(id, kind)}>
      <IconButton
        label={t('library.rowMenu', { name })}
        icon="dots-vertical"
        variant="plain"
        color={COLORS.textMuted}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <MenuSheet
          title={t(`library.kinds.${kind}`)}
          subtitle={name}
          items={menuItems}
          onClose={closeSheet}
        />
      )}
      {sheet === 'rename' && (
        <NameSheet
          title={t('common.rename')}
          fieldLabel={t('common.name')}
          name={name}
          lengthLimit={LIMITS.nameLength}
          onSave={renameRecord}
          onClose={closeSheet}
        />
      )}
      {sheet === 'delete' && <DeleteRecordDialog boardId={id} name={name} onCancel={closeSheet} />}
    </RecordCard>
  );
}
