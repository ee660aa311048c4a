import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface ChartHeaderProps {
  title: string;
  /** A string is shown as a muted caption. */
  trailing?: ReactNode;
}

/** Reserves two lines, so a changing `trailing` does not move the chart under a dragging finger. */
export function ChartHeader({ title, trailing }: ChartHeaderProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row canWrap={hasLargeText} style={styles.header}>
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
  trailing: { maxWidth: '54%' },
  trailingBelow: { width: '100%', alignItems: 'flex-start' },
});
