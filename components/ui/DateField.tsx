import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarDate } from '@/domain/types';
import { showError } from '@/utils/toast';

import { Button } from './Button';
import { DateInput } from './DateInput';
import { fieldBox, FieldFrame } from './FieldFrame';

interface Props {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => Promise<unknown>;
}

export function DateField({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label}>
      <View style={fieldBox}>
        <DateInput label={label} value={value} onChange={(date) => onChange(date).catch(showError)} />
        {value !== null && (
          <Button
            label={t('common.clearNamed', { name: label })}
            icon="close"
            layout="icon"
            variant="plain"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
