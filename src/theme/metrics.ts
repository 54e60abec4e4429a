// All lengths are in points.

export const SPACING = { xs: 4, sm: 8, md: 12, panel: 14, lg: 16, card: 18, xl: 24 } as const;

export const RADIUS = { tile: 12, button: 16, panel: 18, card: 24, pill: 999 } as const;

export const BORDER_WIDTH = 1;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 50;
export const ROW_MIN_HEIGHT = 58;
export const CONTENT_MAX_WIDTH = 640;

/** The lower edge of a raised control, and how far the control moves down when pressed. */
export const EDGE_HEIGHT = 3;
export const PRESS_DEPTH = 2;
