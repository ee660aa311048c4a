import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExchangeSection } from '@/components/targets/ExchangeSection';
import { Card, SectionHeader, SegmentedControl, Text } from '@/components/ui';
import type { ChoiceProps } from '@/components/ui/choice';
import {
  BODY_UNITS,
  DISTANCE_UNITS,
  LAB_UNIT_PREFERENCES,
  WEIGHT_UNITS,
} from '@/constants/preferences';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useStandingTargets } from '@/hooks/useTargetSchedule';

import { Footnote, SettingsPage } from './SettingsPage';

function UnitCard<Unit extends string>({
  hint,
  ...choiceProps
}: ChoiceProps<Unit> & { hint: string }): ReactElement {
  return (
    <Card>
      <SectionHeader placement="card" title={choiceProps.label} />
      <SegmentedControl {...choiceProps} />
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </Card>
  );
}

export function UnitsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'growth']);
  const { displayName } = useActiveProfile();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const targets = useStandingTargets();

  return (
    <SettingsPage title={t('units.title')}>
      <UnitCard
        label={t('units.weight')}
        hint={t('units.weightHint')}
        options={WEIGHT_UNITS.map((value) => ({
          value,
          label: t(`units.weightOptions.${value}`),
        }))}
        value={preferences.weightUnit}
        onChange={(weightUnit) => void updatePreferences({ weightUnit })}
      />
      <UnitCard
        label={t('units.lab')}
        hint={t('units.labHint')}
        options={LAB_UNIT_PREFERENCES.map((value) => ({
          value,
          label: t(`units.labOptions.${value}`),
        }))}
        value={preferences.labUnit}
        onChange={(labUnit) => void updatePreferences({ labUnit })}
      />
      <UnitCard
        label={t('growth:bodyUnits.setting')}
        hint={t('growth:bodyUnits.hint')}
        options={BODY_UNITS.map((value) => ({ value, label: t(`growth:bodyUnits.${value}`) }))}
        value={preferences.bodyUnits}
        onChange={(bodyUnits) => void updatePreferences({ bodyUnits })}
      />
      <UnitCard
        label={t('units.distance')}
        hint={t('units.distanceHint')}
        options={DISTANCE_UNITS.map((value) => ({
          value,
          label: t(`units.distanceOptions.${value}`),
        }))}
        value={preferences.distanceUnit}
        onChange={(distanceUnit) => void updatePreferences({ distanceUnit })}
      />
      <ExchangeSection targets={targets} />
      <Footnote>{t('units.note', { name: displayName })}</Footnote>
    </SettingsPage>
  );
}
