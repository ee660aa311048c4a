import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/context/ThemeContext';

import { type ForegroundColor, getForegroundColor } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(colors, color)} />;
}
