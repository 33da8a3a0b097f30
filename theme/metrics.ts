/** All lengths are in points. */
export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sm: 16, md: 24, lg: 32, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  row: 56,
  screenMargin: 20,
  /** Forms, sheets and lists stop growing here, on a tablet or in landscape. */
  maxContentWidth: 560,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const durationsMs = { quick: 180, standard: 280, slow: 500 } as const;
