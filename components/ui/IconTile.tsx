import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Hue, HUES, RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface IconTileProps {
  /** Import it from `lucide-react-native/icons/NAME`: the package's root bundles every icon. */
  icon: LucideIcon;
  hue: Hue;
  size?: number;
}

/** The tinted icon that starts a row. Decorative: the row carries the accessible name. */
export function IconTile({ icon: Glyph, hue, size = 38 }: IconTileProps): ReactElement {
  const { text, tint } = HUES[hue][useTheme().isDark ? 'dark' : 'light'];
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: tint }]}>
      <Glyph size={Math.round(size * 0.55)} color={text} strokeWidth={1.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.md, alignItems: 'center', justifyContent: 'center' },
});
