import type { ReactElement, ReactNode } from 'react';

import { Card, IconCircle, type IconName, ListRow, SectionHeader } from '@/components/ui';
import type { ListRowProps } from '@/components/ui/ListRow';

interface SettingsRowProps extends ListRowProps {
  icon: IconName;
  tone?: 'accent' | 'neutral' | 'danger';
  isFirst?: boolean;
}

export function SettingsRow({
  icon,
  tone = 'accent',
  isFirst = false,
  ...rowProps
}: SettingsRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} size={36} />}
      titleColor={tone === 'danger' ? tone : undefined}
      hasChevron={tone === 'accent'}
      hasDivider={!isFirst}
      isTransparent
      {...rowProps}
    />
  );
}

interface SettingsGroupProps {
  title?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <>
      {title !== undefined && <SectionHeader title={title} />}
      <Card isFlush>{children}</Card>
    </>
  );
}
