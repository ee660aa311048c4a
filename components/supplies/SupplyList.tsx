import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow, SectionHeader } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';

import { SupplyRow } from './SupplyRow';
import { SupplySheet } from './SupplySheet';
import { useSupplies } from './useSupplies';

interface SupplyListProps {
  /** Lists what this medication or plan uses, and offers to count it. Otherwise, all that is counted. */
  courseId?: string;
  now: number;
}

export function SupplyList({ courseId, now }: SupplyListProps): ReactElement | null {
  const { t } = useTranslation('supplies');
  const canWrite = usePermissions().canWrite('supply');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const entries = (useSupplies(now) ?? []).filter(({ item, stock }) =>
    courseId ? item.courseIds.includes(courseId) && item.unit !== '' : stock !== null,
  );
  const selected = entries.find(({ item }) => item.id === selectedId);
  if (!canWrite || entries.length === 0) return null;

  return (
    <>
      {!courseId && <SectionHeader title={t('title')} />}
      <Card isFlush>
        {entries.map(({ item, stock }, index) =>
          stock ? (
            <SupplyRow
              key={item.id}
              item={item}
              {...stock}
              onPress={() => setSelectedId(item.id)}
            />
          ) : (
            <ListRow
              key={item.id}
              title={t('track')}
              titleColor="accent"
              subtitle={t('trackHint', { name: item.name })}
              leading={<Icon name="cube-outline" size={24} color="accent" />}
              hasDivider={index > 0}
              onPress={() => setSelectedId(item.id)}
            />
          ),
        )}
      </Card>
      {selected && <SupplySheet entry={selected} onClose={() => setSelectedId(null)} />}
    </>
  );
}
