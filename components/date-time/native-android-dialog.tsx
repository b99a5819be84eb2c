import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NativeDialogProps } from '@/components/date-time/native-dialog-props';

export function NativeAndroidDialog(props: NativeDialogProps): ReactNode {
  const { t } = useTranslation();
  const latestProps = useRef(props);

  useEffect(() => {
    latestProps.current = props;
  });

  // The props are read through a ref, because opening again would reset the user's selection.
  useEffect(() => {
    const { options } = latestProps.current;

    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onChange(event, selectedDate) {
        // Dismissal calls onChange too, with the initial value.
        if (event.type === 'set' && selectedDate) {
          latestProps.current.onConfirm(selectedDate);
        } else {
          latestProps.current.onDismiss();
        }
      },
      onError: () => latestProps.current.onDismiss(),
    });

    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [t]);

  return null;
}
