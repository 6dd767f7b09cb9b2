import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/platform/types';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={props.accessibilityLabel}
      defaultValue={props.value ?? undefined}
      max={props.maximumDate}
      onChange={({ target }) =>
        target.value && target.validity.valid && props.onSelect(target.value)
      }
      onKeyDown={({ key }) => key === 'Escape' && props.onDismiss()}
      style={{
        padding: 12,
        border: '1px solid GrayText',
        borderRadius: 12,
        font: '16px -apple-system, Roboto, Arial, sans-serif',
        colorScheme: props.colorScheme,
      }}
    />
  );
}
