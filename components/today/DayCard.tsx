import type { ReactElement, ReactNode } from 'react';

import { Card, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface DayCardProps {
  title: string;
  /** A muted total or count beside the title. */
  summary?: string | false;
  /** The controls at the end of the header. */
  actions?: ReactNode;
  /** Rows, each with its own divider. */
  children?: ReactNode;
}

/** A titled list on Today. */
export function DayCard({ title, summary, actions, children }: DayCardProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Card isFlush aria-label={title}>
      <Row gap="none" justify="flex-end" canWrap={hasLargeText} style={styles.header}>
        <Row
          gap="none"
          align="baseline"
          canWrap
          style={[styles.titles, hasLargeText ? styles.fullWidth : styles.flexible]}
        >
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {summary && (
            <Text variant="label" weight="medium" color="muted">
              {summary}
            </Text>
          )}
        </Row>
        {actions}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: 48,
    paddingVertical: 2,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.ms,
    backgroundColor: colors.surface,
  },
  titles: { paddingVertical: SPACING.xs },
  title: { marginRight: SPACING.sm },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
}));
