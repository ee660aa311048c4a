import type { ComponentProps, ReactElement } from 'react';

import { SubScreen } from '@/components/navigation';
import { Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

/** A screen of cards under section headers. */
export function SettingsPage(props: ComponentProps<typeof SubScreen>): ReactElement {
  return <SubScreen contentStyle={{ gap: SPACING.sm }} {...props} />;
}

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" align="center" style={{ padding: SPACING.sm }}>
      {children}
    </Text>
  );
}
