import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLineActions } from '@/components/EditorScreen/useLineActions';
import { AmountRow } from '@/components/ui/AmountRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldPair } from '@/components/ui/FieldPair';
import { FormField } from '@/components/ui/FormField';
import { KindChips, UnitChips } from '@/components/ui/GoodsChips';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { blankLine, withFields } from '@/domain/lineItems';
import { lineTotal } from '@/domain/totals';
import type { Estimate } from '@/domain/types';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRuledForm } from '@/hooks/useRuledForm';
import { editableNumber, money } from '@/i18n/format';
import { rules } from '@/i18n/rules';
import { goBack } from '@/utils/navigation';
import { newId } from '@/utils/newId';

interface Props {
  estimate: Estimate;
  /** Left out for a new line. */
  itemId?: string;
  newName?: string;
}

const amounts = rules.lineItem.pick({ quantity: true, unitPrice: true });

export function LineItemScreen({ estimate: { header, items }, itemId, newName = '' }: Props) {
  const { t } = useTranslation();
  const actions = useLineActions(header.id);
  const [line] = useState(
    () => items.find(({ id }) => id === itemId) ?? { ...blankLine(newId()), name: newName },
  );
  const isNew = line.id !== itemId;
  const { control, handleSubmit, formState } = useRuledForm(rules.lineItem, {
    ...line,
    quantity: editableNumber(line.quantity),
    unitPrice: isNew ? '' : editableNumber(line.unitPrice),
  });
  const typedAmounts = amounts.safeParse(useWatch({ control })).data;
  const allowLeaving = useLeaveGuard(formState.isDirty);

  async function leaveAfter(change: Promise<boolean>) {
    if (!(await change)) return;
    allowLeaving();
    goBack();
  }

  const save = handleSubmit((fields) => leaveAfter(actions.put(withFields(line, fields))));

  return (
    <Screen
      title={t(isNew ? 'editor.newItem' : 'editor.editItem')}
      actions={
        <Button
          label={t('common.save')}
          icon="check"
          variant="main"
          disabled={!formState.isValid}
          onPress={save}
        />
      }
    >
      <ScrollBody>
        <Card>
          <FormField control={control} name="name" label={t('common.name')} autoFocus={isNew} />
          <FieldPair>
            <FormField control={control} name="quantity" label={t('common.quantity')} numeric />
            <FormField
              control={control}
              name="unitPrice"
              label={t('common.unitPrice')}
              suffix={header.currency}
              numeric
            />
          </FieldPair>
          <Controller control={control} name="unit" render={({ field }) => <UnitChips {...field} />} />
          <Controller control={control} name="kind" render={({ field }) => <KindChips {...field} />} />
          <FormField control={control} name="description" label={t('editor.description')} multiline />
          {typedAmounts && (
            <AmountRow
              strong
              label={t('editor.lineTotal')}
              value={money(lineTotal(typedAmounts), header.currency)}
            />
          )}
        </Card>
        {!isNew && (
          <Card>
            <Button
              label={t('common.delete')}
              icon="delete-outline"
              variant="dangerTile"
              onPress={() => leaveAfter(actions.remove(line))}
            />
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}
