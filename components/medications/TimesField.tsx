import type { ReactElement } from 'react';

import { useFormField } from '@/components/ui';
import type { LocalTime } from '@/types/dates';

import { TimesInput } from './TimesInput';
import { useTimingForm } from './useTimingForm';

export function TimesField({ hasPresets }: { hasPresets: boolean }): ReactElement {
  const { control } = useTimingForm();
  const { field, error } = useFormField({ control, name: 'timing.schedule.times' });
  return (
    <TimesInput
      times={field.value as LocalTime[]}
      error={error}
      hasPresets={hasPresets}
      onChange={field.onChange}
    />
  );
}
