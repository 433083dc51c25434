import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/ui/FormDialog';
import { FormField } from '@/components/ui/FormField';
import { TradeChips } from '@/components/ui/TradeChips';
import type { TemplateDetails } from '@/domain/validation';
import { useRuledForm } from '@/hooks/useRuledForm';
import { rules } from '@/i18n/rules';

interface Props {
  title: string;
  initial: TemplateDetails;
  /** The caller closes the dialog. */
  onSave: (details: TemplateDetails) => Promise<void>;
  /** A child shows why. */
  cannotSave?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** The name and trade, for creating, saving as and renaming. */
export function TemplateDetailsDialog({ title, initial, onSave, cannotSave, onClose, children }: Props) {
  const { t } = useTranslation();
  const form = useRuledForm(rules.templateDetails, initial);
  return (
    <FormDialog title={title} form={form} onSave={onSave} canSave={!cannotSave} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label={t('templates.name')}
        autoFocus={initial.name === ''}
      />
      <Controller
        control={form.control}
        name="trade"
        render={({ field }) => <TradeChips value={field.value} onChange={field.onChange} />}
      />
      {children}
    </FormDialog>
  );
}
