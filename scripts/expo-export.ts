import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const appFolder = fileURLToPath(new URL('../app/', import.meta.url));
const expo = createRequire(appFolder).resolve('expo/bin/cli');

/** Runs `expo export` for one platform, with no call to Expo's servers. */
export function expoExport(platform: 'android' | 'ios', folder: string): void {
  execFileSync(process.execPath, [expo, 'export', '--platform', platform, '--output-dir', folder], {
    cwd: appFolder,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', NODE_ENV: 'production' },
  });
}
