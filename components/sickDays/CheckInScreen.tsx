import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ChoiceField, NumberField } from '@/components/ui';
import { EntryFormFrame } from '@/components/wellbeing/EntryFormFrame';
import { type EntryFormProps, EntryLoader } from '@/components/wellbeing/EntryLoader';
import { useEntryEditor } from '@/components/wellbeing/useEntryEditor';
import { useServices } from '@/context/ServicesContext';
import {
  ALERTNESS_LEVELS,
  type CheckInFormValues,
  createCheckInFormValues,
  createCheckInSchema,
  createTemperatureSchema,
  type ReadingUnits,
  URINE_KETONES,
} from '@/domain/sickDays/checkInForm';
import { type CheckInData, EMPTY_CHECK_IN } from '@/domain/sickDays/checkIns';
import {
  checkReadings,
  GLUCOSE_UNITS,
  KETONE_UNIT,
  TEMPERATURE_UNITS,
} from '@/domain/sickDays/readings';
import { useFormat } from '@/hooks/useFormat';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecordsInRange } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { API_LIMITS } from '@/types/apiLimits';
import { addDays, DAYS_PER_WEEK } from '@/utils/dates';

import { ReadingField } from './ReadingField';
import { useSickDayFormat } from './useSickDayFormat';

const VOMIT_COUNTS = Array.from({ length: API_LIMITS.maxVomitCount + 1 }, (_, count) => count);

/** The units of this illness's last readings, which came from the same thermometer and meter. */
function useDefaultUnits(): ReadingUnits {
  const today = useToday();
  const isUs = usePreferences().bodyUnits === 'us';
  const checkIns = useRecordsInRange('check_in', addDays(today, 1 - DAYS_PER_WEEK), today);
  return {
    temperature:
      checkIns.findLast((entry) => entry.temperature)?.temperature?.unit ?? (isUs ? '°F' : '°C'),
    glucose:
      checkIns.findLast((entry) => entry.glucose)?.glucose?.unit ?? (isUs ? 'mg/dL' : 'mmol/L'),
  };
}

function CheckInForm({ entry, defaultTime }: EntryFormProps<'checkIn'>): ReactElement {
  const { t } = useTranslation('sickDays');
  const { getTime } = useServices();
  const { decimalSeparator } = useFormat();
  const { formatVomitCount } = useSickDayFormat();
  const initialData: CheckInData = entry ?? { ...defaultTime, ...EMPTY_CHECK_IN };
  const form = useForm<CheckInFormValues, unknown, CheckInData>({
    defaultValues: createCheckInFormValues(initialData, useDefaultUnits(), decimalSeparator),
    resolver: zodResolver(createCheckInSchema(initialData, getTime, decimalSeparator)),
  });
  const { control } = form;
  const editor = useEntryEditor('checkIn', entry, form.formState.isDirty);
  const [temperatureFields, vomitCount, alertness] = useWatch({
    control,
    name: ['temperature', 'vomitCount', 'alertness'],
  });
  const temperature = createTemperatureSchema(decimalSeparator).safeParse(temperatureFields).data;

  return (
    <FormProvider {...form}>
      <EntryFormFrame
        kind="checkIn"
        editor={editor}
        observation={{ temperature, vomitCount, alertness }}
        onSubmit={form.handleSubmit((data) => editor.submitEntry(data, checkReadings(data, t)))}
      >
        <Card>
          <ReadingField
            name="temperature"
            units={TEMPERATURE_UNITS}
            savedReading={initialData.temperature}
          />
          <ChoiceField
            isClearable
            control={control}
            name="alertness"
            label={t('checkIn.alertness')}
            options={ALERTNESS_LEVELS.map((value) => ({ value, label: t(`alertness.${value}`) }))}
          />
          <ChoiceField
            isClearable
            control={control}
            name="vomitCount"
            dependentField="alertness"
            label={t('checkIn.vomiting')}
            options={VOMIT_COUNTS.map((value) => ({ value, label: formatVomitCount(value) }))}
          />
        </Card>
        <Card>
          <ChoiceField
            isClearable
            control={control}
            name="urineKetones"
            dependentField="alertness"
            label={t('checkIn.urineKetones')}
            options={URINE_KETONES.map((value) => ({ value, label: t(`urineKetones.${value}`) }))}
          />
          <NumberField
            control={control}
            name="bloodKetones"
            label={t('checkIn.bloodKetones')}
            unit={KETONE_UNIT}
          />
          <ReadingField name="glucose" units={GLUCOSE_UNITS} savedReading={initialData.glucose} />
        </Card>
      </EntryFormFrame>
    </FormProvider>
  );
}

export function CheckInScreen(): ReactElement {
  return <EntryLoader kind="checkIn" Form={CheckInForm} />;
}
