// The browser's model runtime, on a thread of its own so that the screen stays responsive.
import { loadAndCompile, loadLiteRt, Tensor, type CompiledModel } from '@litertjs/core';

/** The model's address first, and then each input. */
export type Request = string | Uint8Array<ArrayBuffer>;
export type Reply = ArrayBuffer | Error;

// Filled by tools/scripts/copy-litert.mjs.
const RUNTIME_FOLDER = '/litert/';

let model: CompiledModel;

async function load(address: string) {
  // Left to itself, the runtime looks for its WebAssembly beside this worker's script.
  Object.assign(self, { Module: { locateFile: (name: string) => RUNTIME_FOLDER + name } });
  await loadLiteRt(RUNTIME_FOLDER);
  model = await loadAndCompile(address, { accelerator: 'wasm' });
  return new ArrayBuffer(0);
}

async function run(pixels: Uint8Array<ArrayBuffer>) {
  const input = new Tensor(pixels, model.getInputDetails()[0]?.shape);
  const [output] = await model.run(input).finally(() => input.delete());
  if (!output) throw new Error('The model gave no output');
  const { buffer } = output.toTypedArray().slice();
  output.delete();
  return buffer;
}

self.onmessage = async ({ data }: MessageEvent<Request>) => {
  const work = typeof data === 'string' ? load(data) : run(data);
  self.postMessage(await work.catch((error: unknown) => new Error(String(error))));
};
