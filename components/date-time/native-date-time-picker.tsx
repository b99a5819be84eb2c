import { endOfDay } from 'date-fns/endOfDay';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { NativeAndroidDialog } from '@/components/date-time/native-android-dialog';
import type { NativeDialogProps } from '@/components/date-time/native-dialog-props';
import { NativeIosDialog } from '@/components/date-time/native-ios-dialog';
import type { DateTimePickerProps } from '@/lib/services';

const NativeDialog = Platform.OS === 'ios' ? NativeIosDialog : NativeAndroidDialog;

function createDialogOptions(props: DateTimePickerProps): NativeDialogProps['options'] {
  const { mode, value } = props;

  if (mode === 'time') {
    // A recycled iOS picker applies the previous minimumDate, which is today, to its first value.
    const time = new Date(value);
    return { mode, value: set(Date.now(), { hours: time.getHours(), minutes: time.getMinutes() }) };
  }

  // The limits are whole days, so that the time of `value` excludes neither the first nor the last.
  const minimumDate = props.minimumDate === undefined ? undefined : startOfDay(props.minimumDate);
  const maximumDate = props.maximumDate === undefined ? undefined : endOfDay(props.maximumDate);

  // For a value outside the limits, iOS shows the nearest allowed day but reports no change.
  const lowerBoundedValue = max([value, minimumDate ?? value]);
  const clampedValue = min([lowerBoundedValue, maximumDate ?? lowerBoundedValue]);

  return { mode, value: clampedValue, minimumDate, maximumDate };
}

function applySelection({ mode, value }: DateTimePickerProps, selected: Date): number {
  const changedParts =
    mode === 'date'
      ? { year: selected.getFullYear(), month: selected.getMonth(), date: selected.getDate() }
      : { hours: selected.getHours(), minutes: selected.getMinutes(), seconds: 0, milliseconds: 0 };

  return set(value, changedParts).getTime();
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <NativeDialog
      title={props.title}
      options={createDialogOptions(props)}
      onConfirm={(selectedDate) => props.onConfirm(applySelection(props, selectedDate))}
      onDismiss={props.onDismiss}
    />
  );
}
