import type { DateTimePickerProps } from '@/lib/services';

export interface NativeDialogProps extends Pick<DateTimePickerProps, 'title' | 'onDismiss'> {
  options: {
    mode: DateTimePickerProps['mode'];
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
  };
  onConfirm: (selectedDate: Date) => void;
}
