import { LIMITS } from './limits';

/** Counts Unicode code points, so that an emoji or a rare kanji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxCharacterCount: number): string {
  return Array.from(text).slice(0, maxCharacterCount).join('');
}

/** Returns `name` followed by `suffix`, with `name` truncated so that the result is a valid name. */
export function appendNameSuffix(name: string, suffix: string): string {
  return truncateText(name, LIMITS.nameLength.max - countCharacters(suffix)).trimEnd() + suffix;
}

/** Returns `baseName` with the lowest number from `firstNumber` that is not among `existingNames`. */
export function createNumberedName(baseName: string, existingNames: string[], firstNumber = 1): string {
  const name = appendNameSuffix(baseName, ` ${firstNumber}`);
  return existingNames.includes(name) ? createNumberedName(baseName, existingNames, firstNumber + 1) : name;
}
