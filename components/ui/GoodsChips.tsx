import { useTranslation } from 'react-i18next';

import { KINDS, UNITS, type Kind, type Unit } from '@/domain/types';

import { Chips } from './Chips';

interface Props<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function KindChips({ value, onChange }: Props<Kind>) {
  const { t } = useTranslation();
  const options = KINDS.map((kind) => ({ value: kind, label: t(`common.kinds.${kind}`) }));
  return <Chips label={t('common.kind')} options={options} value={value} onChange={onChange} />;
}

export function UnitChips({ value, onChange }: Props<Unit>) {
  const { t } = useTranslation();
  const options = UNITS.map((unit) => ({ value: unit, label: unit }));
  return <Chips label={t('common.unit')} options={options} value={value} onChange={onChange} />;
}
