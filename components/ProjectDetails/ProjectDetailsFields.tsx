import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrencyField } from '@/components/ui/CurrencyField';
import { FormField } from '@/components/ui/FormField';
import { TradeChips } from '@/components/ui/TradeChips';
import type { ProjectDetails } from '@/domain/validation';

interface Props {
  control: Control<ProjectDetails, unknown, ProjectDetails>;
  /** Shown under the currency. */
  currencyNote?: ReactNode;
}

export function ProjectDetailsFields({ control, currencyNote }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <FormField control={control} name="title" label={t('projects.title')} />
      <Controller
        control={control}
        name="trade"
        render={({ field }) => <TradeChips value={field.value} onChange={field.onChange} />}
      />
      <FormField
        control={control}
        name="clientName"
        label={t('projects.clientName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="clientContact"
        label={t('projects.clientContact')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="siteAddress"
        label={t('projects.siteAddress')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="currency"
        render={({ field }) => (
          <CurrencyField label={t('common.currency')} value={field.value} onChange={field.onChange} />
        )}
      />
      {currencyNote}
    </>
  );
}
