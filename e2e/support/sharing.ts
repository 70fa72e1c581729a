import { buffer } from 'node:stream/consumers';

import type { BoardDocument } from '@/domain/board/types';
import { decodeDocument } from '@test/domain/boardCode/decodeDocument';

import type { AppDriver } from './AppDriver';

export interface SharedFile {
  name: string;
  buffer: Buffer;
}

/** Taps `buttonName` and returns the file that the preview downloads in place of sharing or saving it. */
export async function downloadFile(app: AppDriver, buttonName: string): Promise<SharedFile> {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tapButton(buttonName)]);
  return { name: download.suggestedFilename(), buffer: await buffer(await download.createReadStream()) };
}

/** Returns the document in the open board's exported code, and goes back to the board. */
export async function exportDocument(app: AppDriver): Promise<BoardDocument> {
  await app.chooseMenuItem('Export');
  const file = await downloadFile(app, 'Share text');
  await app.tapButton('Back');
  return decodeDocument(file.buffer.toString());
}
