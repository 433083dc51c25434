export const settings = { defaultTaxLabel: 'Tax' } as const;
