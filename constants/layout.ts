export const MAX_CONTENT_WIDTH = 520;
export const NARROW_WINDOW_WIDTH = 380;
/** The `fontScale` from which a layout gives up columns or picture width for its text. */
export const LARGE_FONT_SCALE = 1.3;
export const GUTTER = 16;
export const TAB_BAR_HEIGHT = 64;
export const TAB_BAR_MARGIN = 8;
/** The tab bar with the margins below and above it. */
export const TAB_BAR_OUTER_HEIGHT = TAB_BAR_HEIGHT + 2 * TAB_BAR_MARGIN;
export const ILLUSTRATION_ASPECT_RATIO = 4 / 3;
/** The horizontal margin that each library tile, and the header of their list, adds for itself. */
export const TILE_MARGIN = 6;
