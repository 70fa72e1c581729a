import { router } from 'expo-router';

export type BoardMode = 'data' | 'play';

export function openBoard(boardId: string, mode: BoardMode = 'play'): void {
  router.navigate({ pathname: '/board/[id]', params: { id: boardId, mode } });
}

/** Without `snapshotIndex`, Playback opens at the last snapshot. */
export function openPlayback(boardId: string, snapshotIndex?: number): void {
  router.navigate({ pathname: '/board/[id]/playback', params: { id: boardId, snapshot: snapshotIndex } });
}

export function openExport(boardId: string): void {
  router.navigate({ pathname: '/board/[id]/export', params: { id: boardId } });
}

export function openMatchLog(boardId: string): void {
  router.navigate({ pathname: '/match/[id]', params: { id: boardId } });
}

export function openRecord(boardId: string, kind: 'board' | 'matchLog'): void {
  if (kind === 'board') openBoard(boardId);
  else openMatchLog(boardId);
}

export function openImport(): void {
  router.navigate('/import');
}

/** Closes every screen above the tabs. */
export function returnToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function switchBoardMode(mode: BoardMode): void {
  router.setParams({ mode });
}
