import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { Schemas } from '@/types/records';

const BULLET = '•';

export function ArticleBlock({ kind, text }: Schemas['ArticleBlock']): ReactElement {
  if (kind === 'heading') {
    return (
      <Text role="heading" variant="heading" style={styles.heading}>
        {text}
      </Text>
    );
  }
  if (kind === 'paragraph') return <Text selectable>{text}</Text>;
  return (
    <Row align="flex-start" style={kind === 'nested_list_item' && styles.nestedItem}>
      <Text aria-hidden color="accent" weight="bold">
        {BULLET}
      </Text>
      <Text selectable style={styles.itemText}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.ms },
  nestedItem: { paddingLeft: SPACING.md },
  itemText: { flex: 1 },
});
