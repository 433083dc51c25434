import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { colours } from '@/theme';

import { Button } from './Button';
import { Dialog } from './Dialog';

export interface DatePickerProps {
  title: string;
  initial: Date;
  onClose: (picked: Date | null) => void;
}

/** iOS gives a calendar view, so it needs a dialog around it. */
export function DatePicker({ title, initial, onClose }: DatePickerProps) {
  const { t } = useTranslation();
  const [date, setDate] = useState(initial);
  return (
    <Dialog
      title={title}
      onClose={() => onClose(null)}
      actions={<Button label={t('common.done')} variant="add" onPress={() => onClose(date)} />}
    >
      <DateTimePicker
        value={date}
        display="inline"
        themeVariant="light"
        accentColor={colours.coral}
        onValueChange={(_event, picked) => setDate(picked)}
      />
    </Dialog>
  );
}
