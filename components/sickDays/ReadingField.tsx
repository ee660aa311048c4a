import { type ReactElement, useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { NumberField, SegmentedControl } from '@/components/ui';
import type { CheckInFormValues } from '@/domain/sickDays/checkInForm';
import { convertReading, type Reading } from '@/domain/sickDays/readings';
import { useFormat } from '@/hooks/useFormat';

/** At the default text size. The number and its units stack when they do not fit side by side. */
const MIN_UNITS_WIDTH = 148;

interface ReadingFieldProps {
  name: 'temperature' | 'glucose';
  units: readonly Reading['unit'][];
  savedReading: Reading | null;
}

/** Choosing the other unit converts a saved value, and leaves a number that was just typed. */
export function ReadingField({ name, units, savedReading }: ReadingFieldProps): ReactElement {
  const { t } = useTranslation('sickDays');
  const { formatInput } = useFormat();
  const { fontScale } = useWindowDimensions();
  const { control, setValue } = useFormContext<CheckInFormValues>();
  const { field: unit } = useController({
    control,
    name: `${name}.unit`,
    rules: { deps: `${name}.text` },
  });
  const isTyped = useRef(false);
  const label = t(`checkIn.${name}`);

  function selectUnit(nextUnit: Reading['unit']): void {
    if (savedReading && !isTyped.current) {
      setValue(`${name}.text`, formatInput(convertReading(savedReading, nextUnit)));
    }
    unit.onChange(nextUnit);
  }

  return (
    <NumberField
      control={control}
      name={`${name}.text`}
      label={label}
      syntax={{ unit: unit.value }}
      errorValues={{ unit: unit.value }}
      onChangeText={() => (isTyped.current = true)}
      sideControl={
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_UNITS_WIDTH * fontScale }}>
          <SegmentedControl
            label={t('checkIn.unitOf', { label })}
            options={units.map((value) => ({ value, label: value }))}
            value={unit.value}
            onChange={selectUnit}
          />
        </View>
      }
    />
  );
}
