import { router } from 'expo-router';
import { useState } from 'react';

import { signingObstacle } from '@/domain/signing';
import type { ProjectEstimate } from '@/domain/types';
import { t } from '@/i18n';
import { loadProject, shareProject } from '@/redux/clientThunks';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { flushPendingEdits } from '@/utils/pendingEdits';
import { confirm } from '@/utils/prompts';
import { showProblem } from '@/utils/toast';

import { CompanyNameDialog } from './CompanyNameDialog';

type Action = 'preview' | 'sign' | 'share';

async function acceptsUnmeasured({ items }: ProjectEstimate, action: 'sign' | 'share') {
  const unmeasured = items.filter((item) => item.needsMeasure);
  const [first] = unmeasured;
  if (!first) return true;
  const count = unmeasured.length;
  return confirm({
    title: t('pdf.unmeasuredTitle', { count }),
    message: t('pdf.unmeasuredMessage', { count, name: first.name }),
    label: t(`pdf.anyway.${action}`),
  });
}

/** The three ways in which an estimate reaches its client, each after its checks. Render `dialog` with them. */
export function useClientGate(id: string) {
  const dispatch = useAppDispatch();
  const hasCompanyName = useAppSelector((state) => state.company.name !== '');
  const [asking, setAsking] = useState<{ answer: (saved: boolean) => void }>();

  const askCompanyName = () =>
    new Promise<boolean>((answer) => setAsking({ answer })).finally(() => setAsking(undefined));

  async function readyTo(action: Action) {
    if (!(await flushPendingEdits())) return false;
    const project = await dispatch(loadProject(id));
    const obstacle = action === 'sign' && signingObstacle(project);
    if (obstacle) {
      showProblem(t(`signature.obstacles.${obstacle}`));
      return false;
    }
    // What was signed is settled, its company included.
    if (project.signature) return true;
    if (action !== 'preview' && !(await acceptsUnmeasured(project, action))) return false;
    return hasCompanyName || askCompanyName();
  }

  const gated = (action: Action, proceed: () => unknown) => async () => {
    if (await readyTo(action)) await proceed();
  };

  return {
    preview: gated('preview', () => router.navigate(`/project/${id}/preview`)),
    sign: gated('sign', () => router.navigate(`/project/${id}/sign`)),
    share: gated('share', () => dispatch(shareProject(id))),
    dialog: asking && <CompanyNameDialog onDone={asking.answer} />,
  };
}
