import { useWindowDimensions } from 'react-native';

import { useTextScale } from './useTextScale';

/** In units that shrink as text grows, so that large text gets the layout of a smaller screen. */
const BREAKPOINTS = { small: 300, regular: 360, wide: 640 };

export type ScreenSize = 'narrow' | 'small' | 'regular' | 'wide';

const useScaledWidth = (): number => useWindowDimensions().width / useTextScale();

/** The size class of the window, or of one of several equal columns in it. */
export function useScreenSize(columns = 1): ScreenSize {
  const width = useScaledWidth() / columns;
  if (width >= BREAKPOINTS.wide) return 'wide';
  if (width >= BREAKPOINTS.regular) return 'regular';
  return width >= BREAKPOINTS.small ? 'small' : 'narrow';
}

/** How many phone-wide columns fit side by side. */
export const useColumnCount = (): number => Math.max(1, Math.floor(useScaledWidth() / BREAKPOINTS.regular));

const READING_WIDTH = 840;
/** The screen's margins, and a card's borders and padding. */
const CARD_INSETS = 66;

/** About how wide the inside of a card is, in one of several equal columns. It is known before any layout. */
export const useCardWidth = (columns = 1): number =>
  (Math.min(useWindowDimensions().width / columns, READING_WIDTH) - CARD_INSETS) / useTextScale();
