import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SECTION_ICONS } from '@/components/reports/sectionIcons';
import { Card, Divider, IconCircle, SwitchRow } from '@/components/ui';
import {
  type CategoryPreview,
  RESEARCH_CATEGORIES,
  type ResearchCategory,
} from '@/domain/research/consent';
import { useFormat } from '@/hooks/useFormat';

interface CategorySwitchesProps {
  selectedCategories: readonly ResearchCategory[];
  previews?: readonly CategoryPreview[];
  isDisabled?: boolean;
  onChange(category: ResearchCategory, isSelected: boolean): void;
}

export function CategorySwitches({
  selectedCategories,
  previews,
  isDisabled,
  onChange,
}: CategorySwitchesProps): ReactElement {
  const { t } = useTranslation('research');
  const { formatNumber } = useFormat();

  function getDescription(category: ResearchCategory): string {
    const description = t(`categories.${category}.description`);
    const preview = previews?.find((candidate) => candidate.category === category);
    if (!preview) return description;
    const total = formatNumber(preview.entryCount);
    const countText =
      preview.contributedCount > 0
        ? t('sharedCount', { shared: formatNumber(preview.contributedCount), total })
        : t('entryCount', { count: preview.entryCount, total });
    return `${description}\n${countText}`;
  }

  return (
    <Card>
      {RESEARCH_CATEGORIES.map((category, index) => (
        <Fragment key={category}>
          {index > 0 && <Divider />}
          <SwitchRow
            label={t(`categories.${category}.title`)}
            description={getDescription(category)}
            leading={<IconCircle icon={SECTION_ICONS[category]} size={36} />}
            value={selectedCategories.includes(category)}
            isDisabled={isDisabled}
            onChange={(isSelected) => onChange(category, isSelected)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
