import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { SPACING } from '@/constants/theme';

/** A plain icon for `headerRight`. Its target extends into the gutter, so the icon ends at it. */
export function HeaderIconButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton iconSize={24} {...props} style={{ marginRight: -SPACING.sm }} />;
}
