import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = (...names: string[]) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => names.map((name) => path.join(folder, name)))
    .find((file) => existsSync(file));

/** The system's Chromium; with none, Playwright uses the one it downloaded. */
export const executablePath = process.env.CHROMIUM ?? onPath('chromium', 'chromium-browser');

/** The same engine for a third less processor time, where it is installed. */
export const headlessShellPath =
  process.env.CHROMIUM ?? onPath('chromium-headless-shell') ?? executablePath;
