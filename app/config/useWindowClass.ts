import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 720;
/** Measured in points of unscaled text, so a 360-point phone is narrow from a font scale of 1.15. */
const NARROW_WIDTH = 320;

/** Tells a layout when to save space: on a short screen, or when large text leaves little width. */
export function useWindowClass(): { isShort: boolean; isNarrow: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return { isShort: height < SHORT_HEIGHT, isNarrow: width / fontScale < NARROW_WIDTH };
}
