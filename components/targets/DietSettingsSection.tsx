import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconCircle, ListRow, SectionHeader, SegmentedControl, Text } from '@/components/ui';
import { DAY_LAYOUTS } from '@/domain/profiles/dayLayout';
import { useDayLayout } from '@/hooks/useDayLayout';
import { useDietSettings, useSaveDietSettings } from '@/hooks/useDietSettings';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePermissions } from '@/hooks/usePermissions';

import { FreeFoodSheet } from './FreeFoodSheet';
import { useTargetFormat } from './useTargetFormat';

export function DietSettingsSection(): ReactElement | null {
  const { t } = useTranslation(['targets', 'nutrition']);
  const hasLargeText = useHasLargeText();
  const { formatAmount } = useTargetFormat();
  const settings = useDietSettings();
  const rule = settings.freeFoodRule;
  const dayLayout = useDayLayout();
  const saveSettings = useSaveDietSettings(settings);
  const [isEditingRule, setIsEditingRule] = useState(false);
  if (!usePermissions().canWrite('diet_settings')) return null;

  const ruleSentences = rule && [
    rule.maxProtein !== null &&
      t('freeFoods.proteinSummary', { amount: formatAmount('protein', rule.maxProtein) }),
    rule.maxProduce &&
      t('freeFoods.produceSummary', {
        amount: formatAmount(rule.maxProduce.aminoAcid, rule.maxProduce.milligrams),
        nutrient: t(`nutrition:nutrientsInSentence.${rule.maxProduce.aminoAcid}`),
      }),
    rule.exceptions.length > 0 &&
      t('freeFoods.exceptionsSummary', { names: rule.exceptions.join(', ') }),
  ];

  return (
    <>
      <SectionHeader title={t('freeFoods.title')} />
      <Card isFlush>
        <ListRow
          leading={!hasLargeText && <IconCircle icon="leaf-outline" tone="neutral" size={36} />}
          title={t('freeFoods.rule')}
          subtitle={ruleSentences?.filter(Boolean).join(' ') ?? t('freeFoods.off')}
          hasChevron
          isTransparent
          onPress={() => setIsEditingRule(true)}
        />
      </Card>
      <SectionHeader title={t('dayLayout.title')} />
      <Card>
        <SegmentedControl
          label={t('dayLayout.title')}
          options={DAY_LAYOUTS.map((value) => ({ value, label: t(`dayLayout.${value}`) }))}
          value={dayLayout}
          onChange={(value) => void saveSettings({ dayLayout: value })}
        />
        <Text variant="caption" color="muted">
          {t(`dayLayout.hints.${dayLayout}`)}
        </Text>
      </Card>
      {isEditingRule && <FreeFoodSheet onClose={() => setIsEditingRule(false)} />}
    </>
  );
}
