import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A string is shown as a muted caption. */
  trailing?: ReactNode;
  /** `page`: between cards. `card`: first line of a padded card. `list`: above full-width rows. */
  placement?: 'page' | 'card' | 'list';
}

export function SectionHeader({
  title,
  trailing,
  placement = 'page',
}: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" gap="sm" canWrap style={styles[placement]}>
      <Text role="heading" variant="overline" style={styles.title}>
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="caption" weight="semibold" color="muted">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  page: { minHeight: 32, alignContent: 'flex-end' },
  card: { minHeight: 21, alignContent: 'center' },
  list: { paddingTop: SPACING.md, paddingBottom: SPACING.ms, paddingHorizontal: SPACING.md },
  title: { flexShrink: 1 },
});
