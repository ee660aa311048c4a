import { SPACING } from '@/constants/theme';

export const TAB_PILL_HEIGHT = 58;
export const TAB_PILL_MARGIN = SPACING.sm;

/** The distance from the bottom inset to the top of the tab pill. */
export const TAB_BAR_HEIGHT = TAB_PILL_HEIGHT + TAB_PILL_MARGIN;
