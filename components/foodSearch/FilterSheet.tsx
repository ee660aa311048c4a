import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ChipGroup, SectionHeader, Sheet, SwitchRow } from '@/components/ui';
import { FOOD_GROUP_CODES } from '@/constants/foodGroups';
import { type FoodFilters, LOW_PROTEIN_GRAMS } from '@/domain/foodSearch/foodFilters';

const ALL_GROUPS = 'all';

interface FilterSheetProps {
  filters: FoodFilters;
  onChange(filters: FoodFilters): void;
  onClose(): void;
}

export function FilterSheet({ filters, onChange, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation('search');
  const groupOptions = [
    { value: ALL_GROUPS, label: t('filters.allGroups') },
    ...FOOD_GROUP_CODES.map((code) => ({ value: code, label: t(`groups.${code}`) })),
  ] as const;

  return (
    <Sheet
      title={t('filters.title')}
      onClose={onClose}
      footer={<Button label={t('filters.apply')} onPress={onClose} />}
    >
      <Card>
        <SwitchRow
          label={t('filters.lowProtein')}
          description={t('filters.lowProteinHint', { grams: LOW_PROTEIN_GRAMS })}
          value={filters.isLowProtein}
          onChange={(isLowProtein) => onChange({ ...filters, isLowProtein })}
        />
      </Card>
      <SectionHeader title={t('filters.group')} />
      <ChipGroup
        label={t('filters.group')}
        options={groupOptions}
        value={filters.group ?? ALL_GROUPS}
        onChange={(group) => onChange({ ...filters, group: group === ALL_GROUPS ? null : group })}
      />
    </Sheet>
  );
}
