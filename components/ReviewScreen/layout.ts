/** Lines up a row with the text beside a checkbox. */
export const INDENT = 36;
