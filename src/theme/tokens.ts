export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const SCREEN_MARGIN = spacing.lg;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;
