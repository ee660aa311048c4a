import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
}

/** Fades scrolling content into the page color under the status bar or the tab pill. */
export function EdgeFade({ edge, height }: EdgeFadeProps): ReactElement {
  const { page } = useTheme().colors;
  const outerY = edge === 'top' ? 0 : 1;
  return (
    <LinearGradient
      colors={[page, applyOpacity(page, 0.92), applyOpacity(page, 0)]}
      locations={[0, 0.7, 1]}
      start={{ x: 0.5, y: outerY }}
      end={{ x: 0.5, y: 1 - outerY }}
      style={[styles.fade, { height, [edge]: 0 }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
