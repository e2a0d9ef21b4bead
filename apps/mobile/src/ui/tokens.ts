export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 10, md: 16, lg: 24, round: 999 } as const;

/** The smallest thing that a thumb can hit. */
export const TARGET = 44;
/** Content is no wider than this on a tablet or desktop. */
export const CONTENT_WIDTH = 600;

/** Sizes at the default font size of 16. `follows` is how fully each tracks the user's size and spacing. */
export const TYPE_SCALE = {
  display: { size: 60, weight: '800', follows: 0 },
  title: { size: 28, weight: '800', follows: 0.4 },
  heading: { size: 19, weight: '800', follows: 0.7 },
  label: { size: 16, weight: '700', follows: 1 },
  body: { size: 16, weight: '500', follows: 1 },
  caption: { size: 13, weight: '600', follows: 1 },
} as const;

export type Variant = keyof typeof TYPE_SCALE;
