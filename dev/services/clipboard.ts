import type { Clipboard } from '@/services/types';

export const clipboard: Clipboard = {
  // The browser rejects a denied paste, which the interface reports as an empty string.
  getText: () => navigator.clipboard.readText().catch(() => ''),
  setText: (text) => navigator.clipboard.writeText(text),
};
