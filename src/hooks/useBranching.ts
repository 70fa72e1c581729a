import { useTranslation } from 'react-i18next';

import { createBranch } from '@/domain/board/documentCopies';
import type { BoardDocument } from '@/domain/board/types';
import { openBoard, returnToTabs } from '@/navigation';
import { useLibraryStore } from '@/store/useLibraryStore';
import { useToastStore } from '@/store/useToastStore';

import { useOnceGuard } from './useOnceGuard';

/** Returns a function that branches `document` at a snapshot and opens the new board. */
export function useBranching(document: BoardDocument): (snapshotIndex: number) => void {
  const { t } = useTranslation();
  const saveDocument = useLibraryStore((state) => state.saveDocument);
  const showToast = useToastStore((state) => state.showToast);

  const isFirstCall = useOnceGuard();

  return (snapshotIndex) => {
    if (!isFirstCall()) return;
    const { turn, step } = document.snapshots[snapshotIndex];
    const nameSuffix =
      step === 0 ? t('playback.deploymentSuffix') : t('playback.branchSuffix', { turn, step });
    const boardId = saveDocument((context) => createBranch(document, snapshotIndex, nameSuffix, context));
    returnToTabs();
    openBoard(boardId);
    showToast('success', t('playback.branched'));
  };
}
