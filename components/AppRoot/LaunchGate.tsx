import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadState } from '@/components/ui/LoadState';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { launch } from '@/redux/appSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';

interface Props {
  fontsSettled: boolean;
  children: ReactNode;
}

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
