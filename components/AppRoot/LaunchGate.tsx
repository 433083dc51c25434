import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadState } from '@/components/ui/LoadState';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { launch, tidyAfterLaunch } from '@/redux/appSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';

interface Props {
  fontsSettled: boolean;
  children: ReactNode;
}

// Any sooner, and the sweep of a few thousand photos slows the first screen by half.
const TIDY_AFTER_MS = 1000;

void preventAutoHideAsync();

/** Holds the screens back until the database is open and migrated. */
export function LaunchGate({ fontsSettled, children }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const app = useAppSelector((state) => state.app);
  const settled = fontsSettled && app.phase !== 'starting';

  useEffect(() => void dispatch(launch()), [dispatch]);
  useEffect(() => {
    if (settled) hide();
  }, [settled]);
  useEffect(() => {
    if (app.phase !== 'ready') return;
    const timer = setTimeout(() => void dispatch(tidyAfterLaunch()), TIDY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [app.phase, dispatch]);

  if (!settled) return null;
  if (app.phase !== 'failed') return children;
  return (
    <Screen tab title={t('common.appName')}>
      <ScrollBody>
        <LoadState error={app.message} retry={() => dispatch(launch())} />
      </ScrollBody>
    </Screen>
  );
}
