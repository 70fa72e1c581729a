const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069/\\:*?"<>|]/g;
/** A file's URI is built from its name, and Android throws on an unescaped bracket or caret in it. */
const URI_UNSAFE_CHARACTERS = /[%#[\]{}^`]/g;
const RESERVED_WINDOWS_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const DEFAULT_STEM = 'sortie';

/** Returns `boardName` as a file name that is valid on phones and on the computers that receive it. */
export function createFileName(boardName: string, extension: 'txt' | 'png'): string {
  const stem = boardName
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(URI_UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  if (stem === '') return `${DEFAULT_STEM}.${extension}`;
  return RESERVED_WINDOWS_NAME.test(stem) ? `${DEFAULT_STEM} ${stem}.${extension}` : `${stem}.${extension}`;
}
