import type { ReactElement } from 'react';

import { useSession } from '@/hooks/useSession';

import { useReminderScheduling } from './useReminderScheduling';
import { useReminderTaps } from './useReminderTaps';

function ReminderTapHandler(): null {
  useReminderTaps();
  return null;
}

/** Belongs in the root layout: it cancels the reminders while signed out. It renders no view. */
export function ReminderManager(): ReactElement | null {
  useReminderScheduling();
  return useSession().status === 'ready' ? <ReminderTapHandler /> : null;
}
