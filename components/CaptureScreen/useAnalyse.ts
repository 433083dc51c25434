import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { completeRun, type Progress } from '@/redux/analysisThunks';
import { useAppDispatch } from '@/redux/hooks';
import { waitForImports } from '@/redux/photoThunks';

/** Waits for the run's analysis and then opens the review, unless the user cancels or leaves first. */
export function useAnalyse(projectId: string) {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<Progress | null>(null);
  const waiting = useRef<AbortController>(null);

  const cancel = useCallback(() => waiting.current?.abort(), []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function start() {
    const { signal } = (waiting.current = new AbortController());
    await dispatch(waitForImports());
    await dispatch(completeRun(projectId, signal, setProgress)).finally(() => setProgress(null));
    if (!signal.aborted) router.push({ pathname: '/project/[id]/review', params: { id: projectId } });
  }

  return { progress, start, cancel };
}
