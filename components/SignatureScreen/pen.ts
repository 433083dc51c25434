import { colours } from '@/theme';

export const PEN = { penColor: colours.ink, minWidth: 1, maxWidth: 2.8, minDistance: 2 };
