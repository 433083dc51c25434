import { launchedStore } from '@/testing/launchedStore';
import { sampleProject } from '@/testing/samples';

import { createEstimate, loadEstimate } from './estimateThunks';

it('keeps an estimate across a restart', async () => {
  const project = sampleProject();
  const store = await launchedStore();
  expect(store.getState().app).toEqual({ phase: 'ready' });
  await store.dispatch(createEstimate(project));
  expect(await (await launchedStore()).dispatch(loadEstimate(project.header.id))).toEqual(project);
});
