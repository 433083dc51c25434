import type { Reply, Request } from './litertWorker';
import type { LoadedModel } from './types';

export async function loadModel(source: number | string): Promise<LoadedModel> {
  const worker = new Worker(new URL('./litertWorker', window.location.href));
  const close = () => worker.terminate();
  const ask = (request: Request) =>
    new Promise<ArrayBuffer>((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<Reply>) =>
        data instanceof Error ? reject(data) : resolve(data);
      worker.onerror = () => reject(new Error('The model could not be started'));
      worker.postMessage(request);
    });

  await ask(String(source)).catch((error: unknown) => {
    close();
    throw error;
  });
  return { run: ask, close };
}
