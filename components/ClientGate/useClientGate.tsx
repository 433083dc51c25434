import { router } from 'expo-router';
import { useState } from 'react';

import { signingObstacle } from '@/domain/signing';
import { t } from '@/i18n';
import { loadProject, shareProject } from '@/redux/clientThunks';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { flushPendingEdits } from '@/utils/pendingEdits';
import { showProblem } from '@/utils/toast';

import { CompanyNameDialog } from './CompanyNameDialog';
import { useUnmeasuredCheck } from './useUnmeasuredCheck';

type Action = 'preview' | 'sign' | 'share';

/** The three ways in which an estimate reaches its client, each after its checks. Render `dialog` with them. */
export function useClientGate(id: string) {
  const dispatch = useAppDispatch();
  const hasCompanyName = useAppSelector((state) => state.company.name !== '');
  const [asking, setAsking] = useState<{ answer: (saved: boolean) => void }>();
  const unmeasured = useUnmeasuredCheck();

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
    if (action !== 'preview' && !(await unmeasured.passes(project, action))) return false;
    return hasCompanyName || askCompanyName();
  }

  const gated = (action: Action, proceed: () => unknown) => async () => {
    if (await readyTo(action)) await proceed();
  };

  return {
    preview: gated('preview', () => router.navigate(`/project/${id}/preview`)),
    sign: gated('sign', () => router.navigate(`/project/${id}/sign`)),
    share: gated('share', () => dispatch(shareProject(id))),
    dialog: asking ? <CompanyNameDialog onDone={asking.answer} /> : unmeasured.dialog,
  };
}
