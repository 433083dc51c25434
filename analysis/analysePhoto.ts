import card from '@/assets/model/site-labeller.json';
import modelFile from '@/assets/model/site-labeller.tflite';
import type { Finding } from '@/domain/types';
import { createQueue } from '@/utils/createQueue';

import { readFindings } from './findings';
import { readPixels, type StoredPhoto } from './pixels';
import { loadModel } from './runtime';
import type { LoadedModel } from './types';

export const MODEL_VERSION: string = card.version;
export const INPUT_SIZE = { width: card.inputWidth, height: card.inputHeight };

// The runtimes take one call at a time, and reuse their output buffer.
const enqueue = createQueue();
let model: LoadedModel | undefined;

const loadedModel = async () => (model ??= await loadModel(modelFile));

async function infer(pixels: Uint8Array<ArrayBuffer>) {
  const loaded = await loadedModel();
  try {
    return new Float32Array(await loaded.run(pixels));
  } catch (error) {
    // A runtime that ran out of memory may never work again, so the next photo gets a new one.
    model = undefined;
    loaded.close();
    throw error;
  }
}

/** Loads the model ahead of the first photo. If that fails, `analysePhoto` tries again and reports it. */
export const warmUpModel = () => void enqueue(loadedModel).catch(() => undefined);

export const analysePhoto = (photo: StoredPhoto): Promise<Finding[]> =>
  enqueue(async () => readFindings(await infer(await readPixels(photo, INPUT_SIZE)), card.labels));
