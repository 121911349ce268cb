import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Dialog } from '../../../components/common';
import { colors } from '../../../theme';
import type { DatePickerDialogProps } from '../../NativeViews';

/**
 * Returns noon of date (YYYY-MM-DD) in the device's time zone. The pickers get no timeZoneName, because Android
 * applies minimumDate and maximumDate in the device's time zone regardless.
 */
function toPickerValue(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function toCalendarDate(value: Date): string {
  return [value.getFullYear(), value.getMonth() + 1, value.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Uses the imperative API, because the component resets the selection whenever a callback prop changes. */
function AndroidDatePickerDialog({
  date,
  minDate,
  maxDate,
  onSelect,
  onDismiss,
}: DatePickerDialogProps): null {
  const onClose = useEffectEvent((value: Date | null) =>
    value ? onSelect(toCalendarDate(value)) : onDismiss()
  );
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerValue(date),
      minimumDate: toPickerValue(minDate),
      maximumDate: toPickerValue(maxDate),
      onValueChange: (_event, value) => onClose(value),
      onDismiss: () => onClose(null),
      onError: () => onClose(null),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [date, minDate, maxDate]);
  return null;
}

function IosDatePickerDialog(props: DatePickerDialogProps): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(props.date);
  return (
    <Dialog
      title={props.title}
      onClose={props.onDismiss}
      hasListContent
      footer={
        <Button label={t('common.done')} onPress={() => props.onSelect(date)} />
      }
    >
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={colors.accent}
        locale={props.language}
        value={toPickerValue(date)}
        minimumDate={toPickerValue(props.minDate)}
        maximumDate={toPickerValue(props.maxDate)}
        onValueChange={(_event, value) => setDate(toCalendarDate(value))}
        style={styles.calendar}
      />
    </Dialog>
  );
}

export function NativeDatePickerDialog(
  props: DatePickerDialogProps
): ReactNode {
  return Platform.OS === 'android' ? (
    <AndroidDatePickerDialog {...props} />
  ) : (
    <IosDatePickerDialog {...props} />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
