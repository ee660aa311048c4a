import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName, Row, Text } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '@/constants/theme';

interface ChartHeaderProps {
  title: string;
  icon?: IconName;
  /** A string is shown as a muted caption. */
  trailing?: ReactNode;
}

/** Reserves two lines, so a changing `trailing` does not move the chart under a dragging finger. */
export function ChartHeader({ title, icon, trailing }: ChartHeaderProps): ReactElement {
  const hasLargeText = useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
  return (
    <Row canWrap={hasLargeText} style={styles.header}>
      {icon && <Icon name={icon} size={18} color="accent" />}
      <Text role="heading" variant="overline" style={styles.title}>
        {title}
      </Text>
      <View style={hasLargeText ? styles.trailingBelow : styles.trailing}>
        {typeof trailing === 'string' ? (
          <Text variant="caption" weight="semibold" color="muted" align="right">
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 2 * TYPOGRAPHY.overline.lineHeight, marginTop: -SPACING.xs },
  title: { flex: 1 },
  trailing: { maxWidth: '50%' },
  trailingBelow: { width: '100%', alignItems: 'flex-start' },
});
