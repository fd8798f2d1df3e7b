import { existsSync } from 'node:fs';
import path from 'node:path';

/** The system's Chromium; with none, Playwright uses the one it downloaded. */
export const executablePath =
  process.env.CHROMIUM ??
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)))
    .find((file) => existsSync(file));
