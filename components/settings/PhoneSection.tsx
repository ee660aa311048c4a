import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderPermission } from '@/components/reminders/useReminderPermission';
import { useFormat } from '@/hooks/useFormat';
import { usePreferences } from '@/hooks/usePreferences';
import { joinDetails } from '@/utils/text';

import { SettingsGroup, SettingsRow } from './SettingsRow';

export function PhoneSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatTime } = useFormat();
  const preferences = usePreferences();
  const { permission } = useReminderPermission();
  const enabledReminders = joinDetails([
    preferences.medicationRemindersEnabled && t('menu.medicationReminders'),
    preferences.loggingReminderEnabled &&
      t('menu.loggingReminder', { time: formatTime(preferences.loggingReminderTime) }),
  ]);
  const isBlocked = permission !== null && permission !== 'granted';
  const reminderSummary =
    enabledReminders && isBlocked ? t('menu.remindersNotAllowed') : enabledReminders;

  return (
    <SettingsGroup title={t('menu.phone')}>
      <SettingsRow
        isFirst
        icon="scale-outline"
        title={t('units.title')}
        subtitle={joinDetails([
          t(`units.weightOptions.${preferences.weightUnit}`),
          preferences.labUnit !== 'as_entered' && t(`units.labOptions.${preferences.labUnit}`),
          t(`units.distanceOptions.${preferences.distanceUnit}`),
        ])}
        onPress={() => router.push('/settings/units')}
      />
      <SettingsRow
        icon="notifications-outline"
        title={t('reminders.title')}
        subtitle={reminderSummary || t('menu.remindersOff')}
        onPress={() => router.push('/settings/reminders')}
      />
      <SettingsRow
        icon="color-palette-outline"
        title={t('appearance.title')}
        subtitle={joinDetails([
          t(`appearance.modes.${preferences.appearance}`),
          t(`appearance.accents.${preferences.accentName}`),
        ])}
        onPress={() => router.push('/settings/appearance')}
      />
      <SettingsRow
        icon="information-circle-outline"
        title={t('about.title')}
        subtitle={t('menu.aboutHint')}
        onPress={() => router.push('/settings/about')}
      />
    </SettingsGroup>
  );
}
