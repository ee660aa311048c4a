import { createTargetEdit } from '@/dev/seed/sampleRecords';
import { createSickDayEventEdit, createSickDayPlanEdits } from '@/dev/seed/sickDays';

import { renderApp } from './renderApp';

/** `createRecords` runs on the fake clock, at 10:50. */
export function openSickDayApp(url, createRecords = () => [], disorder = 'MSUD') {
  jest.useFakeTimers({ now: new Date(2027, 2, 2, 10, 50) });
  const targets = [createTargetEdit('leu', 450), createTargetEdit('kcal', 1200)];
  return renderApp(url, { profile: { disorder }, targets, records: createRecords() });
}

export function createIllnessFactory(stage, daysAgo, time) {
  return () => [...createSickDayPlanEdits(), createSickDayEventEdit(stage, daysAgo, time)];
}
