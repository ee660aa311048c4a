import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabListScreen, type TabListScreenProps } from '@/components/navigation';
import { SegmentedControl } from '@/components/ui';

const SECTIONS = ['recipes', 'nearby'] as const;

interface DiscoverListProps<Item> extends Omit<TabListScreenProps<Item>, 'title'> {
  section: (typeof SECTIONS)[number];
}

/** The Discover tab's header and section control, above one section's list. */
export function DiscoverList<Item>({
  section,
  children,
  ...listProps
}: DiscoverListProps<Item>): ReactElement {
  const { t } = useTranslation(['common', 'recipes', 'nearby']);
  return (
    <TabListScreen {...listProps} title={t('tabs.discover')}>
      <SegmentedControl
        role="tab"
        label={t('tabs.discover')}
        options={SECTIONS.map((value) => ({ value, label: t(`${value}:title`) }))}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
      {children}
    </TabListScreen>
  );
}
