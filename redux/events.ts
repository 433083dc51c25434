import { createAction } from '@reduxjs/toolkit';

// Actions that more than one slice answers.
export const dataErased = createAction('dataErased');
export const estimateDeleted = createAction<string>('estimateDeleted');
