import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/platform/types';

/** A calendar in the layout on iOS, and a dialog on Android. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const [today] = useState(() => new Date());

  // Android reopens its dialog, and resets the selection, whenever a handler's identity changes.
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    propsRef.current.onSelect(formatISO(date, { representation: 'date' }));
  }, []);
  const handleDismiss = useCallback(() => propsRef.current.onDismiss(), []);

  // parseISO reads a date in local time. `new Date(text)` reads UTC, the day before in St Vincent.
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={props.value ? parseISO(props.value) : today}
      maximumDate={props.maximumDate ? endOfDay(parseISO(props.maximumDate)) : undefined}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      accessibilityLabel={props.accessibilityLabel}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
    />
  );
}
