import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SubScreen title={t('reminders.title')}>
      <ReminderSettings />
    </SubScreen>
  );
}
