// Expo's command line without its telemetry or its calls to Expo's servers, set in a way that every shell takes.
import { createRequire } from 'node:module';

process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_OFFLINE = '1';

createRequire(import.meta.url)('expo/bin/cli');
