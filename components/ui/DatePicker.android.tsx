import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from './DatePicker';

/** Android shows a dialog of its own. */
export function DatePicker({ initial, onClose }: DatePickerProps) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      value: initial,
      onValueChange: (_event, picked) => close(picked),
      onDismiss: () => close(null),
    });
  }, [initial]);
  return null;
}
