import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { LabStatus } from '@/domain/labs/labStatus';

import { LabStatusBadge } from './LabStatusBadge';

interface LabRowProps {
  title: ReactNode;
  subtitle: string;
  note?: string;
  status: LabStatus;
  onPress(): void;
}

/** Unlike a `ListRow`'s trailing content, the badge moves below a title that needs the width. */
export function LabRow({ title, subtitle, note, status, onPress }: LabRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column gap="xs" isFlexible>
        <Row canWrap justify="space-between" gap="xs">
          <Column gap="none" style={styles.text}>
            {title}
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          </Column>
          <LabStatusBadge status={status} />
        </Row>
        {note ? (
          <Text variant="caption" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </Column>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.ms,
    paddingHorizontal: SPACING.md,
  },
  text: { flexShrink: 1 },
});
