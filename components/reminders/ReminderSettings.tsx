import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  Divider,
  IconCircle,
  SwitchRow,
  Text,
  TimeBox,
} from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';

import { ReminderPermissionBanner } from './ReminderPermissionBanner';
import { useReminderPermission } from './useReminderPermission';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation('medications');
  const { medicationRemindersEnabled, loggingReminderEnabled, loggingReminderTime } =
    usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { needsExactAlarmPermission } = useServices().reminders;
  const { requestPermission, lacksExactAlarms, requestExactAlarms } = useReminderPermission();

  async function setEnabled(
    name: 'medicationRemindersEnabled' | 'loggingReminderEnabled',
    isEnabled: boolean,
  ): Promise<void> {
    if ((await updatePreferences({ [name]: isEnabled })) && isEnabled) await requestPermission();
  }

  return (
    <Column gap="ms">
      {(medicationRemindersEnabled || loggingReminderEnabled) && <ReminderPermissionBanner />}
      <Card>
        <SwitchRow
          label={t('reminders.settings.medications')}
          description={t('reminders.settings.medicationsHint')}
          leading={<IconCircle icon="medical-outline" size={36} />}
          value={medicationRemindersEnabled}
          onChange={(isEnabled) => setEnabled('medicationRemindersEnabled', isEnabled)}
        />
        <Divider />
        <SwitchRow
          label={t('reminders.settings.logging')}
          description={t('reminders.settings.loggingHint')}
          leading={<IconCircle icon="restaurant-outline" size={36} />}
          value={loggingReminderEnabled}
          onChange={(isEnabled) => setEnabled('loggingReminderEnabled', isEnabled)}
        />
        {loggingReminderEnabled && (
          <TimeBox
            label={t('reminders.settings.loggingTime')}
            value={loggingReminderTime}
            onChange={(time) => void updatePreferences({ loggingReminderTime: time })}
          />
        )}
      </Card>
      {needsExactAlarmPermission && !lacksExactAlarms && (
        <Button
          label={t('reminders.settings.exactAlarms')}
          variant="text"
          onPress={requestExactAlarms}
        />
      )}
      <Text variant="caption" color="muted">
        {t('reminders.settings.note')}
      </Text>
    </Column>
  );
}
