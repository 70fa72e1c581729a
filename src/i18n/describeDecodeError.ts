import type { TFunction } from 'i18next';

import type { Violation } from '@/domain/board/documentIntegrity';
import type { DecodeError } from '@/domain/boardCode/decodeBoardCode';
import type { DisplayUnit } from '@/domain/preferences';

import { describeConstraint } from './describeConstraint';

/** Turns `['units', 2, 'moveIn']` into `Unit 3 › move`. Fields without a translation keep their JSON name. */
function describePath(path: Violation['path'], t: TFunction): string {
  const fieldNames: Record<string, string | undefined> = t('import.fields', { returnObjects: true });
  const text = path
    .map((segment, index) => {
      if (typeof segment === 'number') return ` ${segment + 1}`;
      return `${index > 0 ? ' › ' : ''}${fieldNames[String(segment)] ?? String(segment)}`;
    })
    .join('');
  return text || t('import.code');
}

export function describeDecodeError(
  error: DecodeError,
  displayUnit: DisplayUnit,
  t: TFunction,
): { title: string; message: string } {
  const title = t(`import.errorTitles.${error.code}`);
  if (error.code !== 'invalidValue') return { title, message: t(`import.errorMessages.${error.code}`) };
  const { path, constraint } = error.violation;
  return {
    title,
    message: t('import.errorMessages.invalidValue', {
      field: describePath(path, t),
      constraint: describeConstraint(constraint, displayUnit, t),
    }),
  };
}
