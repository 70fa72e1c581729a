import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/Common/ConfirmDialog';
import { useLibraryStore } from '@/store/useLibraryStore';

interface Props {
  boardId: string;
  name: string;
  onCancel: () => void;
}

export function DeleteRecordDialog({ boardId, name, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const deleteDocument = useLibraryStore((state) => state.deleteDocument);
  return (
    <ConfirmDialog
      title={t('library.deleteTitle')}
      message={t('library.deleteMessage', { name })}
      confirmLabel={t('common.delete')}
      onConfirm={() => deleteDocument(boardId)}
      onCancel={onCancel}
    />
  );
}
