import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CalendarDate } from '@/domain/types';
import { calendarDate, longDate } from '@/i18n/format';
import { space } from '@/theme';

import { DatePicker } from './DatePicker';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface DateInputProps {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => Promise<unknown>;
}

export function DateInput({ label, value, onChange }: DateInputProps) {
  const { t } = useTranslation();
  const [pickingFrom, setPickingFrom] = useState<Date | null>(null);
  const shown = value === null ? t('common.notSet') : longDate(value);

  function close(picked: Date | null) {
    setPickingFrom(null);
    if (picked) void onChange(calendarDate(picked));
  }

  return (
    <>
      <Tappable
        aria-label={t('common.labelled', { label, value: shown })}
        onPress={() => setPickingFrom(value === null ? new Date() : parseISO(value))}
        style={styles.input}
      >
        <Icon name="calendar-outline" />
        <Text variant="input" colour={value === null ? 'muted' : 'ink'}>
          {shown}
        </Text>
      </Tappable>
      {pickingFrom && <DatePicker title={label} initial={pickingFrom} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, paddingHorizontal: space.l },
});
