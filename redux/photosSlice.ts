import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { listPhotos } from '@/db/photos';
import type { Photo } from '@/domain/types';

import { estimateDeleted } from './events';
import type { AppThunk, RootState } from './store';

const NO_PHOTOS: Photo[] = [];

export const photosSlice = createSlice({
  name: 'photos',
  initialState: {} as Record<string, Photo[]>,
  reducers: {
    loaded(state, { payload }: PayloadAction<{ projectId: string; photos: Photo[] }>) {
      state[payload.projectId] = payload.photos;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(estimateDeleted, (state, { payload }) => void delete state[payload]),
});

export const selectPhotos = (state: RootState, projectId: string) => state.photos[projectId] ?? NO_PHOTOS;

export const loadPhotos =
  (projectId: string): AppThunk<Photo[]> =>
  async (dispatch) => {
    const photos = await listPhotos(projectId);
    dispatch(photosSlice.actions.loaded({ projectId, photos }));
    return photos;
  };
