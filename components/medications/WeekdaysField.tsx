import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, Row, Text, Touchable, useFormField } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { WEEKDAYS } from '@/domain/medications/medicationFormatter';

import { useMedicationFormat } from './useMedicationFormat';
import { useTimingForm } from './useTimingForm';

/** Narrower than chips, so that the week fits one row. */
export function WeekdaysField(): ReactElement {
  const { t } = useTranslation('medications');
  const { formatWeekday } = useMedicationFormat();
  const styles = useStyles();
  const { control } = useTimingForm();
  const { field, error } = useFormField({ control, name: 'timing.schedule.weekdays' });
  const weekdays = field.value as number[];

  return (
    <Field label={t('form.weekdays')} error={error} focusRef={field.ref}>
      <Row role="group" aria-label={t('form.weekdays')} gap="none" canWrap>
        {WEEKDAYS.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          const otherWeekdays = weekdays.filter((other) => other !== weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() =>
                field.onChange(isSelected ? otherWeekdays : [...otherWeekdays, weekday])
              }
              style={styles.target}
            >
              <View style={[styles.day, isSelected && styles.selected]}>
                <Text
                  variant="captionStrong"
                  color={isSelected ? 'onFill' : 'text'}
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                  {formatWeekday(weekday)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flexGrow: 1, flexBasis: MIN_TOUCH_SIZE, maxWidth: '17%', padding: SPACING.xs / 2 },
  day: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent.fill, backgroundColor: colors.accent.fill },
}));
