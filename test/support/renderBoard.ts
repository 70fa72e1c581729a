import type { BoardDocument } from '@/domain/board/types';

import { layOutBoard } from './boardGestures';
import { renderApp, type RenderOptions } from './renderApp';

/** Stores `document` beside `options.documents`, opens `path` and lays out its board. */
async function renderBoard(document: BoardDocument, path: string, options: RenderOptions = {}) {
  const documents = [document, ...(options.documents ?? [])];
  const app = await renderApp({ ...options, documents, path });
  return { ...app, board: await layOutBoard(document.board) };
}

export function renderDataMode(document: BoardDocument, options?: RenderOptions) {
  return renderBoard(document, `/board/${document.board.id}?mode=data`, options);
}

export function renderPlayMode(document: BoardDocument, options?: RenderOptions) {
  return renderBoard(document, `/board/${document.board.id}`, options);
}

export function renderPlayback(document: BoardDocument, options?: RenderOptions) {
  return renderBoard(document, `/board/${document.board.id}/playback`, options);
}
