import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

interface ListHeaderProps {
  title: string;
  /** Follows the title, such as "1 of 3 taken". */
  caption?: string;
  action?: ReactNode;
}

/** The first line of a checklist card. */
export function ListHeader({ title, caption, action }: ListHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Row canWrap isFlexible style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingLeft: SPACING.md, paddingRight: SPACING.ms },
  texts: { rowGap: 0, paddingVertical: SPACING.sm },
});
