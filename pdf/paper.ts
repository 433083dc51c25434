import type { Currency } from '@/domain/currencies';

/** In points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

const LETTER: Paper = { width: 612, height: 792, margin: 44 };
const A4: Paper = { width: 595, height: 842, margin: 44 };

export const paperFor = (currency: Currency) => (currency === 'USD' || currency === 'CAD' ? LETTER : A4);
