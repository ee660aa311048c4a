import { useEffect } from 'react';
import { type FieldValues, type UseFormReturn, useWatch } from 'react-hook-form';

/** The form's values. After a failed submit, each change revalidates the rules that span fields. */
export function useWatchedValues<Values extends FieldValues, Output>({
  control,
  formState: { isSubmitted },
  trigger,
}: UseFormReturn<Values, unknown, Output>): Values {
  const values = useWatch({ control, compute: (current: Values) => current });
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [values, isSubmitted, trigger]);
  return values;
}
