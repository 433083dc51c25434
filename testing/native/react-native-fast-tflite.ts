import card from '@/assets/model/site-labeller.json';

import { standInModel } from '../standInModel';

/** Fails where the real runtime would fail, or would silently give a wrong answer. */
export async function loadTensorflowModel({ url }: { url: string }) {
  if (!url.startsWith('file://')) throw new Error(`java.net.MalformedURLException: no protocol: ${url}`);
  standInModel.load();
  const output = new Float32Array(2 * card.labels.length);
  let usable = true;

  async function run([input = new ArrayBuffer(0)]: ArrayBuffer[]) {
    if (!usable) throw new Error('The model is running or has been disposed of');
    if (input.byteLength !== card.inputWidth * card.inputHeight * 3) throw new Error('Wrong input length');
    usable = false;
    const findings = await standInModel.see(new Uint8Array(input));
    usable = true;
    card.labels.forEach(({ name }, index) => {
      const finding = findings.find(({ label }) => label === name);
      output[index] = finding?.confidence ?? 0;
      output[card.labels.length + index] = finding?.count ?? 0;
    });
    return [output.buffer];
  }

  return { run, dispose: () => void (usable = false) };
}
