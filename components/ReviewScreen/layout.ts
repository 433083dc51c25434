import { useTextWidth } from '@/hooks/useTextWidth';

/** Lines up a row with the text beside a checkbox. */
export const INDENT = 36;

/** A tick and its names. The figure beside them drops below when they would be any narrower. */
export const useNamesStyle = () => ({ flexGrow: 1, flexShrink: 1, flexBasis: useTextWidth(170) });
