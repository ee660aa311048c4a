import { useFormContext, type UseFormReturn } from 'react-hook-form';

import type { TimingValues } from '@/domain/medications/timingForm';

/** The enclosing medication or formula plan form. */
export function useTimingForm(): UseFormReturn<{ timing: TimingValues }> {
  return useFormContext();
}
