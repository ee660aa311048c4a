import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';

import { useReminderPermission } from './useReminderPermission';

/** Renders nothing while notifications are allowed and on time. */
export function ReminderPermissionBanner(): ReactElement | null {
  const { t } = useTranslation('medications');
  const { reminders } = useServices();
  const { permission, requestPermission, lacksExactAlarms, requestExactAlarms } =
    useReminderPermission();
  if (permission === 'granted' && lacksExactAlarms) {
    return (
      <Banner
        tone="warning"
        icon="alarm"
        message={t('reminders.inexact.message')}
        action={{ label: t('reminders.inexact.action'), onPress: requestExactAlarms }}
      />
    );
  }
  if (permission === null || permission === 'granted') return null;

  const isBlocked = permission === 'blocked';
  return (
    <Banner
      tone={isBlocked ? 'warning' : 'info'}
      icon={isBlocked ? 'notifications-off' : 'notifications'}
      message={t(`reminders.${permission}.message`)}
      action={{
        label: t(`reminders.${permission}.action`),
        onPress: isBlocked ? reminders.openSettings : requestPermission,
      }}
    />
  );
}
