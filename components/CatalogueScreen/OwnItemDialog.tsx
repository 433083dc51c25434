import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormDialog } from '@/components/ui/FormDialog';
import { FormField } from '@/components/ui/FormField';
import { KindChips, UnitChips } from '@/components/ui/GoodsChips';
import { TradeChips } from '@/components/ui/TradeChips';
import type { CatalogueItem, Trade } from '@/domain/types';
import type { OwnItemFields } from '@/domain/validation';
import { useRuledForm } from '@/hooks/useRuledForm';
import { editableNumber } from '@/i18n/format';
import { rules } from '@/i18n/rules';
import { removeOwnItem, saveOwnItem } from '@/redux/catalogueSlice';
import { useAppDispatch } from '@/redux/hooks';
import { confirmDelete } from '@/utils/confirmDelete';
import { newId } from '@/utils/newId';
import { showDone } from '@/utils/toast';

interface Props {
  trade: Trade;
  /** Left out for a new item. */
  item?: CatalogueItem;
  onClose: () => void;
}

export function OwnItemDialog({ trade, item, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [id] = useState(() => item?.id ?? newId());
  const form = useRuledForm(
    rules.ownItem,
    item
      ? { ...item, typicalPrice: editableNumber(item.typicalPrice) }
      : { name: '', trade, kind: 'material' as const, unit: 'each' as const, typicalPrice: '' },
  );

  async function save(fields: OwnItemFields) {
    await dispatch(saveOwnItem(id, fields));
    showDone(t('catalogue.saved', { name: fields.name }));
    onClose();
  }

  async function remove({ name }: CatalogueItem) {
    if (!(await confirmDelete(name, t('catalogue.deleteMessage')))) return;
    await dispatch(removeOwnItem(id));
    onClose();
  }

  return (
    <FormDialog
      title={t(item ? 'catalogue.editItem' : 'catalogue.newItem')}
      form={form}
      onSave={save}
      onClose={onClose}
      actions={
        item && <Button label={t('common.delete')} variant="dangerTile" onPress={() => remove(item)} />
      }
    >
      <FormField control={form.control} name="name" label={t('common.name')} />
      <FormField control={form.control} name="typicalPrice" label={t('common.unitPrice')} numeric />
      <Controller control={form.control} name="unit" render={({ field }) => <UnitChips {...field} />} />
      <Controller control={form.control} name="kind" render={({ field }) => <KindChips {...field} />} />
      <Controller
        control={form.control}
        name="trade"
        render={({ field }) => <TradeChips value={field.value} onChange={field.onChange} />}
      />
    </FormDialog>
  );
}
