import type { ViewStyle } from 'react-native';

export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 62;
export const TAB_BAR_HEIGHT = 58;

/** The height that scrolling content leaves free for the floating Scan button. */
export const FLOATING_BAR_HEIGHT = 80;

/** Keeps content at a readable width on a tablet. */
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
} satisfies ViewStyle;

/** The strip along the bottom of a screen in which controls float. */
export const FLOATING_BAR_STYLE = {
  position: 'absolute',
  left: SCREEN_MARGIN,
  right: SCREEN_MARGIN,
  bottom: SCREEN_MARGIN,
  pointerEvents: 'box-none',
} satisfies ViewStyle;
