// Serves the browser's model runtime from the app's own origin: one build with relaxed SIMD, and one without.
import { cpSync } from 'node:fs';

const root = new URL('../../', import.meta.url);

for (const build of ['litert_wasm_internal', 'litert_wasm_compat_internal']) {
  for (const file of [`${build}.js`, `${build}.wasm`]) {
    cpSync(new URL(`node_modules/@litertjs/core/wasm/${file}`, root), new URL(`public/litert/${file}`, root));
  }
}
