import { useEffect, useState } from 'react';

import type { BoardSummary } from '@/domain/board/boardSummary';
import type { BoardDocument, BoardPosition } from '@/domain/board/types';
import { useLibraryStore } from '@/store/useLibraryStore';

function useStoredSlice<Slice extends BoardPosition>(
  summary: BoardSummary | undefined,
  selectSlice: (document: BoardDocument) => Slice,
): Slice | null {
  const loadDocument = useLibraryStore((state) => state.loadDocument);
  const [slice, setSlice] = useState<Slice | null>(null);
  const boardId = summary?.id;
  const updatedAt = summary?.updatedAt;

  useEffect(() => {
    if (boardId === undefined) return undefined;
    let isCancelled = false;
    void loadDocument(boardId).then((document) => {
      if (!isCancelled) setSlice(document && selectSlice(document));
    });
    return () => {
      isCancelled = true;
    };
  }, [boardId, updatedAt, loadDocument, selectSlice]);

  return slice?.board.id === boardId ? slice : null;
}

function selectDocument(document: BoardDocument): BoardDocument {
  return document;
}

function selectPosition({ board, terrain, markers, units, pilots }: BoardDocument): BoardPosition {
  return { board, terrain, markers, units, pilots };
}

/** Loads the document of `summary` for reading. Returns null until it has loaded, or if it cannot be read. */
export function useStoredDocument(summary: BoardSummary | undefined): BoardDocument | null {
  return useStoredSlice(summary, selectDocument);
}

/** Like `useStoredDocument`, but keeps no history in memory. */
export function useStoredPosition(summary: BoardSummary): BoardPosition | null {
  return useStoredSlice(summary, selectPosition);
}
