import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/context/ThemeContext';
import type { DatePickerProps } from '@/types/services';

/** Opens the system dialog once: the library's component reopens it when its props change. */
function AndroidDatePicker(props: DatePickerProps): null {
  const { mode, value, minimumDate, maximumDate } = props;
  const handleConfirm = useEffectEvent(props.onConfirm);
  const handleCancel = useEffectEvent(props.onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

/** iOS has only an inline picker, so a sheet supplies the dialog around it. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('done')} onPress={() => onConfirm(selectedValue)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accent.fill}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
