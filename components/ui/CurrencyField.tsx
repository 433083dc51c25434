import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CURRENCIES, type Currency } from '@/domain/currencies';
import { space } from '@/theme';

import { Chips } from './Chips';
import { fieldBox, FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  value: Currency;
  onChange: (currency: Currency) => unknown;
}

const OPTIONS = CURRENCIES.map((value) => ({ value, label: value }));

export function CurrencyField({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function pick(currency: Currency) {
    setOpen(false);
    return onChange(currency);
  }

  return (
    <FieldFrame label={label}>
      <Tappable
        aria-label={t('common.labelled', { label, value })}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[fieldBox, styles.box]}
      >
        <Text variant="input">{value}</Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {open && <Chips label={label} hideLabel options={OPTIONS} value={value} onChange={pick} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { justifyContent: 'space-between', paddingHorizontal: space.l } });
