import type { MatchResult, Side } from '@/domain/board/types';
import type { SightStatus } from '@/domain/rules/lineOfSight';

export const COLORS = {
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  borderStrong: '#526179',
  text: '#F8FAFC',
  textMuted: '#94A3B8',
  primary: '#F0762B',
  /** `primary` and `danger` lightened to 4.5:1 on their own tints. */
  primaryText: '#F79355',
  dangerText: '#F98585',
  success: '#10B981',
  warning: '#F59E0B',
  danger: '#F05252',
  sideA: '#38BDF8',
  sideB: '#E879F9',
  sideBBody: '#3F2553',
  objective: '#E3C93F',
  effectArea: '#A3E635',
  shadow: '#020617',
  transparent: 'transparent',

  board: '#0B1220',
  gridMinor: '#141D2F',
  gridMajor: '#202C42',
  terrainTall: '#4B5B76',
  terrainMedium: '#303E56',
  terrainLow: '#182236',
  terrainEdge: '#A5B2C7',
  terrainDetail: '#6B7B96',
} as const;

export const SIDE_COLORS: Record<Side, string> = { A: COLORS.sideA, B: COLORS.sideB };

export const SIGHT_COLORS: Record<SightStatus, string> = {
  clear: COLORS.success,
  partial: COLORS.warning,
  blocked: COLORS.danger,
};

export const RESULT_COLORS: Record<MatchResult, string> = {
  win: COLORS.success,
  loss: COLORS.danger,
  draw: COLORS.warning,
  unfinished: COLORS.textMuted,
};

const TEXT_COLORS: Record<string, string | undefined> = {
  [COLORS.primary]: COLORS.primaryText,
  [COLORS.danger]: COLORS.dangerText,
};

/** Returns the variant of `accentColor` that is legible as small text on its own tint. */
export function getTextColor(accentColor: string): string {
  return TEXT_COLORS[accentColor] ?? accentColor;
}

/** Appends `opacity` (0 to 1) to a `#RRGGBB` colour. */
export function withOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const OPACITY = {
  tint: 0.12,
  pressed: 0.6,
  disabled: 0.4,
  backdrop: 0.72,
  threatLevel: 0.22,
} as const;

export function getTint(accentColor: string): string {
  return withOpacity(accentColor, OPACITY.tint);
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { chip: 4, control: 8, card: 12, sheet: 20, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  button: 48,
  input: 52,
  icon: 22,
  maxContentWidth: 640,
  /** Windows lower than this get the compact board layout. */
  shortScreenHeight: 720,
} as const;

export const SHADOWS = { floating: `0 6px 16px ${withOpacity(COLORS.shadow, 0.55)}` } as const;

export const MOTION_MS = { fast: 150, normal: 250 } as const;

export const FONTS = {
  heading: 'Bangers',
  headingJapanese: 'DelaGothicOne',
  mono: 'SpaceMono',
  monoBold: 'SpaceMonoBold',
} as const;

/** Controls have fixed heights, so their text stops growing here. Paragraphs grow further. */
export const MAX_FONT_SCALE = { control: 1.3, paragraph: 2 } as const;

/** The shades that one, two and three stacked levels of the threat map add up to. */
export const THREAT_LEVELS = ['1', '2', '3+'].map((label, index) => ({
  label,
  color: withOpacity(COLORS.danger, 1 - (1 - OPACITY.threatLevel) ** (index + 1)),
}));
