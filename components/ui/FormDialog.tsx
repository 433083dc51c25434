import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import type { DialogPanelProps } from './DialogPanel';

interface Props<Typed extends FieldValues, Stored> extends DialogPanelProps {
  form: UseFormReturn<Typed, unknown, Stored>;
  /** The caller closes the dialog. */
  onSave: (fields: Stored) => Promise<unknown>;
  /** Left out, Save waits for the fields to be valid. */
  canSave?: boolean;
}

/** A `useRuledForm` with its Save button, which asks before it discards what was typed. */
export function FormDialog<Typed extends FieldValues, Stored>({
  form: { formState, handleSubmit },
  onSave,
  canSave = formState.isValid,
  actions,
  ...dialog
}: Props<Typed, Stored>) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialog}
      unsaved={formState.isDirty}
      actions={
        <>
          {actions}
          <Button
            label={t('common.save')}
            variant="main"
            disabled={!canSave}
            onPress={handleSubmit(onSave)}
          />
        </>
      }
    />
  );
}
