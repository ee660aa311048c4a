import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../Button';
import { Sheet } from '../Sheet';

interface FormSheetProps extends Pick<
  ComponentProps<typeof Sheet>,
  'title' | 'subtitle' | 'onClose' | 'children'
> {
  formState: { isDirty: boolean; isSubmitting: boolean };
  submitLabel: string;
  onSubmit(): unknown;
}

/** A sheet with one submit button. It asks before it discards an edited form. */
export function FormSheet({
  formState,
  submitLabel,
  onSubmit,
  ...sheetProps
}: FormSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={submitLabel} isLoading={formState.isSubmitting} onPress={onSubmit} />}
    />
  );
}
