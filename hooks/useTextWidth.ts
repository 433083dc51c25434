import { useTextScale } from '@/theme/textScale';

/** A width that holds text, grown by the user's text size setting. */
export const useTextWidth = (width: number) => width * useTextScale();
