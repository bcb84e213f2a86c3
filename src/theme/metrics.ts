export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = {
  control: 12,
  button: 14,
  card: 16,
  gradientCard: 20,
  sheet: 24,
  round: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const MIN_ROW_HEIGHT = 56;
export const MIN_BUTTON_HEIGHT = 52;

/** On a tablet or an unfolded phone the app is a centred column of this width. */
export const MAX_SCREEN_WIDTH = 600;

/** Reanimated skips timed animations when the system's Reduce Motion setting is on. */
export const DURATION_MS = {
  control: 180,
  value: 380,
  sheetEnter: 260,
  sheetExit: 200,
  toastVisible: 4000,
} as const;
