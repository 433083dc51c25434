import type { Finding } from '@/domain/types';

const FIXED_FINDINGS: Finding[] = [
  { label: 'tap', confidence: 0.875 },
  { label: 'basin', confidence: 0.625 },
  { label: 'toilet', confidence: 0.375 },
];

/** What the model's runtime does in Jest, where the real one cannot run. Tests may give `see` other answers. */
export const standInModel = {
  see: jest.fn<Promise<Finding[]>, [pixels: Uint8Array]>(),
  load: jest.fn<void, []>(),
};

export function resetStandInModel() {
  standInModel.see.mockReset().mockResolvedValue(FIXED_FINDINGS);
  standInModel.load.mockReset();
}

resetStandInModel();
