import { getLocales } from 'expo-localization';

import type { Separators } from '@/domain/money';

export const [locale] = getLocales();

const usesComma = locale.decimalSeparator === ',';

export const separators: Separators = {
  decimal: usesComma ? ',' : '.',
  group: locale.digitGroupingSeparator ?? (usesComma ? '.' : ','),
};
