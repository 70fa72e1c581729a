import type { TFunction } from 'i18next';

import type { IconName } from '@/components/Common/Icon';

export interface Article {
  icon: IconName;
  title: string;
  summary: string;
  sections: { icon: IconName; title: string; body: string }[];
}

const GUIDE_SECTIONS = [
  ['view', 'gesture-pinch'],
  ['move', 'cursor-move'],
  ['pad', 'hand-back-right-outline'],
  ['range', 'target'],
  ['sight', 'eye-outline'],
  ['threat', 'radar'],
  ['record', 'flag-checkered'],
  ['edit', 'vector-polygon'],
] as const;

const PRIVACY_SECTIONS = [
  ['collection', 'shield-check-outline'],
  ['backup', 'cellphone-arrow-down'],
  ['sharing', 'export-variant'],
] as const;

const FONT_NAMES = ['bangers', 'spaceMono', 'delaGothic', 'icons'] as const;

/** Returns the guide, the privacy statement and the font licences. */
export function getArticles(t: TFunction): Article[] {
  return [
    {
      icon: 'book-open-variant-outline',
      title: t('guide.title'),
      summary: t('guide.summary'),
      sections: GUIDE_SECTIONS.map(([name, icon]) => ({
        icon,
        title: t(`guide.${name}Title`),
        body: t(`guide.${name}Body`),
      })),
    },
    {
      icon: 'shield-check-outline',
      title: t('privacy.title'),
      summary: t('privacy.summary'),
      sections: PRIVACY_SECTIONS.map(([name, icon]) => ({
        icon,
        title: t(`privacy.${name}Title`),
        body: t(`privacy.${name}Body`),
      })),
    },
    {
      icon: 'format-font',
      title: t('licences.title'),
      summary: t('licences.summary'),
      sections: FONT_NAMES.map((name) => ({
        icon: 'format-font',
        title: t(`licences.${name}Title`),
        body: t(`licences.${name}Body`),
      })),
    },
  ];
}
