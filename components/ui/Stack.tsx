import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'sm',
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap === 'none' ? undefined : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, isFlexible && { flex: 1 }, style]} />;
}

export function Row({
  align = 'center',
  canWrap = false,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' };
  return <Column {...stackProps} align={align} style={[layout, style]} />;
}
