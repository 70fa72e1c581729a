import { LIMITS } from './limits';

/** Counts Unicode code points, so that an emoji or a rare kanji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function truncateText(text: string, maxCharacterCount: number): string {
  return Array.from(text).slice(0, maxCharacterCount).join('');
}

/** Returns `name` followed by `suffix`, with `name` truncated so that the result is a valid name. */
export function appendNameSuffix(name: string, suffix: string): string {
  return truncateText(name, LIMITS.nameLength.max - countCharacters(suffix)).trimEnd() + suffix;
}

/** Returns `name` when it is not among `existingNames`, otherwise `name` with the next free number. */
export function createUniqueName(name: string, existingNames: string[]): string {
  const [, baseName = name, lastNumber = '1'] = /^(.*) (\d{1,6})$/.exec(name) ?? [];
  let uniqueName = name;
  for (let number = Number(lastNumber) + 1; existingNames.includes(uniqueName); number += 1) {
    uniqueName = appendNameSuffix(baseName, ` ${number}`);
  }
  return uniqueName;
}
