import { useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';

/** True when the phone's text size calls for stacking what otherwise sits side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
