import { useWindowDimensions } from 'react-native';

/** A width that holds text, grown by the phone's text size setting. */
export const useTextWidth = (width: number) => width * useWindowDimensions().fontScale;
