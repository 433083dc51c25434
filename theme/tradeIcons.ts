import type { Trade } from '@/domain/types';

export const TRADE_ICONS = {
  electrical: 'lightning-bolt',
  plumbing: 'pipe-wrench',
  carpentry: 'hand-saw',
  painting: 'format-paint',
  general: 'hammer-wrench',
} as const satisfies Record<Trade, string>;
