import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { describeError } from '@/i18n/describeError';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import type { AppThunk, RootState } from '@/redux/store';

export interface Loaded<Data> {
  /** The latest result, kept while a newer one loads. */
  data: Data | undefined;
  error: string | undefined;
  retry: () => void;
}

export type SelectRevision = (state: RootState) => unknown;

/** Runs the memoised `load` while the screen is in front: on return to it, and when `load` or the revision changes. */
export function useLoaded<Data>(load: () => AppThunk<Data>, selectRevision?: SelectRevision): Loaded<Data> {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  // A screen in the background is spared a render for every change.
  const revision = useAppSelector((state) => (focused ? selectRevision?.(state) : undefined));
  const [attempt, setAttempt] = useState(0);
  const [{ data, error }, setResult] = useState<Partial<Omit<Loaded<Data>, 'retry'>>>({});

  useEffect(() => {
    if (!focused) return;
    let wanted = true;
    dispatch(load()).then(
      (loaded) => wanted && setResult({ data: loaded }),
      (failure: unknown) => wanted && setResult({ error: describeError(failure) }),
    );
    return () => {
      wanted = false;
    };
  }, [dispatch, load, revision, focused, attempt]);

  return { data, error, retry: () => setAttempt(attempt + 1) };
}
