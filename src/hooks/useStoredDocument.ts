import { useEffect, useState } from 'react';

import type { BoardSummary } from '@/domain/board/boardSummary';
import type { BoardDocument } from '@/domain/board/types';
import { useLibraryStore } from '@/store/useLibraryStore';

/** Loads the document of `summary` for reading. Returns null until it has loaded, or if it cannot be read. */
export function useStoredDocument(summary: BoardSummary | undefined): BoardDocument | null {
  const loadDocument = useLibraryStore((state) => state.loadDocument);
  const [document, setDocument] = useState<BoardDocument | null>(null);
  const boardId = summary?.id;
  const updatedAt = summary?.updatedAt;

  useEffect(() => {
    if (boardId === undefined) return undefined;
    let isCancelled = false;
    void loadDocument(boardId).then((loadedDocument) => {
      if (!isCancelled) setDocument(loadedDocument);
    });
    return () => {
      isCancelled = true;
    };
  }, [boardId, updatedAt, loadDocument]);

  return document?.board.id === boardId ? document : null;
}
