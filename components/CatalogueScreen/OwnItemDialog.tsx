import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { KindChips, UnitChips } from '@/components/ui/GoodsChips';
import { TradeChips } from '@/components/ui/TradeChips';
import type { CatalogueItem, Trade } from '@/domain/types';
import { useRuledForm } from '@/hooks/useRuledForm';
import { editableNumber } from '@/i18n/format';
import { rules } from '@/i18n/rules';
import { removeOwnItem, saveOwnItem } from '@/redux/catalogueSlice';
import { useAppDispatch } from '@/redux/hooks';
import { newId } from '@/utils/newId';
import { confirm } from '@/utils/prompts';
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
  const { control, handleSubmit, formState } = useRuledForm(
    rules.ownItem,
    item
      ? { ...item, typicalPrice: editableNumber(item.typicalPrice) }
      : { name: '', trade, kind: 'material' as const, unit: 'each' as const, typicalPrice: '' },
  );

  const save = handleSubmit(async (fields) => {
    await dispatch(saveOwnItem(id, fields));
    showDone(t('catalogue.saved', { name: fields.name }));
    onClose();
  });

  async function remove({ name }: CatalogueItem) {
    const question = { title: t('catalogue.deleteTitle', { name }), message: t('catalogue.deleteMessage') };
    if (!(await confirm({ ...question, label: t('common.delete'), danger: true }))) return;
    await dispatch(removeOwnItem(id));
    onClose();
  }

  return (
    <Dialog
      title={t(item ? 'catalogue.editItem' : 'catalogue.newItem')}
      unsaved={formState.isDirty}
      onClose={onClose}
      actions={
        <>
          {item && <Button label={t('common.delete')} variant="dangerTile" onPress={() => remove(item)} />}
          <Button label={t('common.save')} variant="main" disabled={!formState.isValid} onPress={save} />
        </>
      }
    >
      <FormField control={control} name="name" label={t('common.name')} />
      <FormField control={control} name="typicalPrice" label={t('common.unitPrice')} numeric />
      <Controller control={control} name="unit" render={({ field }) => <UnitChips {...field} />} />
      <Controller control={control} name="kind" render={({ field }) => <KindChips {...field} />} />
      <Controller
        control={control}
        name="trade"
        render={({ field }) => <TradeChips value={field.value} onChange={field.onChange} />}
      />
    </Dialog>
  );
}
