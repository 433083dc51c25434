import fs from 'node:fs';

import { device } from '../../device';

// Both phones replace a value in one step.
export default {
  async getItem(key: string) {
    const path = device.path('async-storage', key);
    return fs.existsSync(path) ? fs.readFileSync(path, 'utf8') : null;
  },
  async setItem(key: string, value: string) {
    device.beforeWrite({ needsRoom: true });
    device.put(`async-storage/${key}`, value);
  },
  async removeItem(key: string) {
    device.beforeWrite({ needsRoom: false });
    fs.rmSync(device.path('async-storage', key), { force: true });
  },
};
