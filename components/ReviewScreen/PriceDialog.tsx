import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/ui/FormDialog';
import { FormField } from '@/components/ui/FormField';
import { Toggle } from '@/components/ui/Toggle';
import { setPrice } from '@/domain/draftEdits';
import type { DecimalText, LineItem } from '@/domain/types';
import { useRuledForm } from '@/hooks/useRuledForm';
import { editableNumber } from '@/i18n/format';
import { rules } from '@/i18n/rules';
import { setUserPrice } from '@/redux/catalogueSlice';
import { useAppDispatch } from '@/redux/hooks';

import { useReview } from './reviewContext';

interface Props {
  line: LineItem;
  onClose: () => void;
}

export function PriceDialog({ line, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { currency, edit } = useReview();
  const [keep, setKeep] = useState(false);
  const form = useRuledForm(rules.userPrice, {
    price: editableNumber(line.unitPrice),
  });

  async function save({ price }: { price: DecimalText }) {
    if (keep && line.catalogueItemId !== null) await dispatch(setUserPrice(line.catalogueItemId, price));
    edit(setPrice(line, price));
    onClose();
  }

  return (
    <FormDialog title={line.name} form={form} onSave={save} onClose={onClose}>
      <FormField
        control={form.control}
        name="price"
        label={t('review.pricePer', { unit: line.unit })}
        suffix={currency}
        numeric
        autoFocus
      />
      {line.catalogueItemId !== null && (
        <Toggle label={t('review.keepPrice')} value={keep} onChange={setKeep} />
      )}
    </FormDialog>
  );
}
