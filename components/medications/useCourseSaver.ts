import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation';
import { useReminderPermission } from '@/components/reminders/useReminderPermission';
import { useDiscardGuard } from '@/components/ui';
import type { TimingOutput } from '@/domain/medications/timingForm';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { RecordEdit } from '@/types/records';

interface CourseSave {
  name: string;
  timing: TimingOutput;
  revisionEdits: readonly RecordEdit[];
  otherEdits?: readonly RecordEdit[];
}

interface CourseSaver {
  /** Stores the edits, leaves the form and asks for the permission that reminders need. */
  saveCourse(save: CourseSave): Promise<void>;
  reportInvalidForm(): void;
  discardDialog: ReactElement;
}

/** `setChangeDateError` shows a message beside the date of the change. */
export function useCourseSaver(
  isDirty: boolean,
  setChangeDateError: (message: string) => void,
): CourseSaver {
  const { t } = useTranslation('medications');
  const { saveRecords } = useRecordWriter();
  const { medicationRemindersEnabled } = usePreferences();
  const { requestPermission } = useReminderPermission();
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);
  const today = useToday();
  const toast = useToast();
  // The invalid field can be scrolled out of view.
  const reportInvalidForm = (): void => toast.showError(t('errors.review'));

  async function saveCourse(save: CourseSave): Promise<void> {
    const { name, timing, revisionEdits, otherEdits = [] } = save;
    if (revisionEdits.length === 0 && timing.changeDate > today) {
      setChangeDateError('medications:errors.noChange');
      reportInvalidForm();
      return;
    }
    const edits = [...otherEdits, ...revisionEdits];
    if (edits.length > 0 && !(await saveRecords(edits))) return;
    toast.showSuccess(t('toast.saved', { name }));
    allowLeaving();
    goBack();
    if (medicationRemindersEnabled && timing.schedule.kind !== 'as_needed') {
      void requestPermission();
    }
  }

  return { saveCourse, reportInvalidForm, discardDialog };
}
