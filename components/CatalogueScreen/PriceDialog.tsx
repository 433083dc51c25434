import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormDialog } from '@/components/ui/FormDialog';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import type { DecimalText, PricedItem } from '@/domain/types';
import { useRuledForm } from '@/hooks/useRuledForm';
import { editableNumber, money } from '@/i18n/format';
import { rules } from '@/i18n/rules';
import { setUserPrice } from '@/redux/catalogueSlice';
import { useAppDispatch } from '@/redux/hooks';

interface Props {
  item: PricedItem;
  onClose: () => void;
}

/** A built-in item is read-only but for its price. */
export function PriceDialog({ item, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useRuledForm(rules.userPrice, {
    price: editableNumber(item.price),
  });

  async function store(price: DecimalText | null) {
    await dispatch(setUserPrice(item.id, price));
    onClose();
  }

  return (
    <FormDialog
      title={item.name}
      form={form}
      onSave={({ price }) => store(price)}
      onClose={onClose}
      actions={item.userPrice !== null && <Button label={t('catalogue.reset')} onPress={() => store(null)} />}
    >
      <FormField control={form.control} name="price" label={t('catalogue.myPrice')} numeric />
      <Notice>
        {t('catalogue.typicalPrice', { price: money(item.typicalPrice, 'USD'), unit: item.unit })}
      </Notice>
    </FormDialog>
  );
}
