import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadState } from '@/components/ui/LoadState';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import type { Estimate } from '@/domain/types';
import { useLoaded } from '@/hooks/useLoaded';
import { selectEstimate } from '@/redux/estimatesSlice';
import { loadEstimate } from '@/redux/estimateThunks';
import { useAppSelector } from '@/redux/hooks';

type OfType<Type> = Extract<Estimate, { type: Type }>;

interface Props<Type extends Estimate['type']> {
  id: string;
  /** Left out, either kind will do. */
  type?: Type;
  children: (estimate: OfType<Type>) => ReactNode;
}

/** Loads a route's project or template, and shows its screen once it is there. */
export function EstimateGate<Type extends Estimate['type']>({ id, type, children }: Props<Type>) {
  const { t } = useTranslation();
  const { error, retry } = useLoaded(useCallback(() => loadEstimate(id), [id]));
  const estimate = useAppSelector((state) => selectEstimate(state, id));

  if (estimate && estimate.type === (type ?? estimate.type)) return children(estimate as OfType<Type>);
  return (
    <Screen title={t('common.appName')}>
      <ScrollBody>
        <LoadState error={estimate ? t('common.pageNotFound') : error} retry={retry} />
      </ScrollBody>
    </Screen>
  );
}
