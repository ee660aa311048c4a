import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createMedicationFormatter,
  type MedicationFormatter,
} from '@/domain/medications/medicationFormatter';
import type { Occurrence, SlotRecord } from '@/domain/medications/types';
import { useFormat } from '@/hooks/useFormat';
import { useLastChange } from '@/hooks/useLastChange';
import { useActiveProfile, useMemberName } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';
import type { LocalTime } from '@/types/dates';
import { joinDetails, toNonBreaking } from '@/utils/text';

export interface MedicationFormat extends MedicationFormatter {
  /** "today at 8:02 AM". */
  formatMoment(moment: Occurrence): string;
  /** "given by Dad", "taken" or "skipped by you". */
  formatAuthor(dose: SlotRecord): string;
  /** "Dad" or "you". Null for someone unknown. */
  formatPerson(userId: string | null): string | null;
}

export function useMedicationFormat(): MedicationFormat {
  const { t } = useTranslation('medications');
  const format = useFormat();
  const today = useToday();
  const getMemberName = useMemberName();
  const formatLastChange = useLastChange();
  const { relationship } = useActiveProfile();

  return useMemo(() => {
    // A line must not break between "5:30" and "PM".
    const formatTime = (time: LocalTime): string => toNonBreaking(format.formatTime(time));
    const formatter = createMedicationFormatter({ ...format, formatTime }, t);
    function formatPerson(userId: string | null): string | null {
      const member = getMemberName(userId);
      return member && (member.isCurrentUser ? t('author.you') : member.name);
    }
    function formatRecorder(dose: SlotRecord): string {
      if (dose.needsUpdate) return t('author.unknown');
      const name = formatPerson(dose.enteredBy);
      if (name === null) return t(`author.${dose.status}`);
      if (dose.status === 'skipped') return t('author.skippedBy', { name });
      return t(relationship === 'self' ? 'author.recordedBy' : 'author.givenBy', { name });
    }
    return {
      ...formatter,
      formatPerson,
      formatMoment: ({ date, time }) =>
        t('format.dayAndTime', {
          day: formatter.formatDay(date, today),
          time: formatTime(time),
        }),
      formatAuthor: (dose) => joinDetails([formatRecorder(dose), formatLastChange(dose)]),
    };
  }, [format, t, today, getMemberName, formatLastChange, relationship]);
}
