import * as z from 'zod';

/** Grid sizes that positions can snap to. 0 turns snapping off. */
export const SNAP_STEPS_IN = [0, 0.5, 1, 3] as const;

export const preferencesSchema = z.object({
  language: z.enum(['device', 'en', 'ja']),
  displayUnit: z.enum(['in', 'cm']),
  showGrid: z.boolean(),
  checkMove: z.boolean(),
  snapStepIn: z.literal(SNAP_STEPS_IN),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type DisplayUnit = Preferences['displayUnit'];

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'device',
  displayUnit: 'in',
  showGrid: true,
  checkMove: false,
  snapStepIn: 0,
};
