import { useTranslation } from 'react-i18next';

import { AutosaveField } from '@/components/ui/AutosaveField';
import { Card } from '@/components/ui/Card';
import { CurrencyField } from '@/components/ui/CurrencyField';
import { FieldPair } from '@/components/ui/FieldPair';
import { Notice } from '@/components/ui/Notice';
import { Toggle } from '@/components/ui/Toggle';
import type { CompanyFields } from '@/domain/validation';
import { rules } from '@/i18n/rules';
import { saveCompany } from '@/redux/companySlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';

import { LogoField } from './LogoField';

type TypedField = Exclude<keyof CompanyFields, 'defaultCurrency' | 'showMarkup'>;

export function CompanyCards() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const company = useAppSelector((state) => state.company);
  const save = (changes: Partial<CompanyFields>) => dispatch(saveCompany(changes));
  const field = (name: TypedField) => ({
    label: t(`settings.${name}`),
    value: company[name],
    rule: rules.company.shape[name],
    onSave: (value: string) => save({ [name]: value }),
  });

  return (
    <>
      <Card title={t('settings.company')}>
        <AutosaveField {...field('name')} autoCapitalize="words" />
        <AutosaveField
          {...field('contactText')}
          placeholder={t('settings.contactHint')}
          autoCorrect={false}
        />
        <AutosaveField {...field('licenceNo')} autoCorrect={false} />
        <LogoField />
      </Card>
      <Card title={t('settings.defaults')}>
        <CurrencyField
          label={t('settings.defaultCurrency')}
          value={company.defaultCurrency}
          onChange={(defaultCurrency) => save({ defaultCurrency })}
        />
        <Notice>{t('common.currencyNotConverted')}</Notice>
        <FieldPair>
          <AutosaveField {...field('defaultMarkupPct')} numeric />
          <AutosaveField {...field('defaultTaxPct')} numeric />
        </FieldPair>
        <Toggle
          label={t('settings.showMarkup')}
          value={company.showMarkup}
          onChange={(showMarkup) => save({ showMarkup })}
        />
        <Notice>{t('settings.showMarkupHint')}</Notice>
      </Card>
      <Card title={t('settings.pdf')}>
        <AutosaveField {...field('taxLabel')} />
        <AutosaveField {...field('termsText')} multiline />
      </Card>
    </>
  );
}
