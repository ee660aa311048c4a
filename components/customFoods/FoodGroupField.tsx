import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, PickerBox, Sheet } from '@/components/ui';
import { FOOD_GROUP_CODES } from '@/constants/foodGroups';

interface FoodGroupFieldProps {
  group: string | null;
  onChange(group: string | null): void;
}

export function FoodGroupField({ group, onChange }: FoodGroupFieldProps): ReactElement {
  const { t } = useTranslation(['customFoods', 'search']);
  const [isOpen, setIsOpen] = useState(false);
  const options = FOOD_GROUP_CODES.map((value) => ({ value, label: t(`search:groups.${value}`) }));
  const selectedOption = options.find(({ value }) => value === group);

  return (
    <>
      <PickerBox
        label={t('details.group')}
        hint={t('details.groupHint')}
        icon="grid-outline"
        text={selectedOption?.label ?? null}
        placeholder={t('details.noGroup')}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <Sheet isVisible={isOpen} title={t('details.group')} onClose={() => setIsOpen(false)}>
        <ChipGroup
          label={t('details.group')}
          options={options}
          value={selectedOption?.value ?? null}
          onChange={(value) => {
            onChange(value);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
