export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { card: 12, sheet: 16, full: 999 } as const;

export const layout = {
  screenPadding: spacing.lg,
  minTouchSize: 44,
  controlHeight: 52,
  /** Keeps lines readable on tablets. */
  maxContentWidth: 640,
} as const;
