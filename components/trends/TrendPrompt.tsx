import type { ReactElement } from 'react';

import { Button, Column, IconCircle, type IconName, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

export interface TrendPromptProps {
  icon: IconName;
  message: string;
  action: { label: string; onPress(): unknown };
}

/** Says what to log, in place of a chart that has too few points. */
export function TrendPrompt({ icon, message, action }: TrendPromptProps): ReactElement {
  return (
    <Row gap="ms" align="flex-start" style={{ paddingTop: SPACING.xs }}>
      <IconCircle icon={icon} />
      <Column gap="xs" align="flex-start" isFlexible>
        <Text variant="label" weight="medium" color="muted">
          {message}
        </Text>
        <Button {...action} variant="tinted" size="small" />
      </Column>
    </Row>
  );
}
