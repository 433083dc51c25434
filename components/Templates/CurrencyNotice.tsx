import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Currency } from '@/domain/currencies';

interface Props {
  saved: Currency;
  used: Currency;
}

export function CurrencyNotice({ saved, used }: Props) {
  const { t } = useTranslation();
  return saved === used ? null : <Notice warning>{t('templates.otherCurrency', { saved, used })}</Notice>;
}
