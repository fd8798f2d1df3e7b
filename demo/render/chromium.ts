import { existsSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { chromium } from 'playwright-core';
import type { Shot, StudioPage } from './variant';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => PROGRAM_NAMES.map((name) => path.join(folder, name)));
  const program = process.env.CHROMIUM || onPath.find((candidate) => existsSync(candidate));
  if (!program) throw new Error('Chromium is not on PATH. Set CHROMIUM to its executable.');
  return program;
}

async function bundle(entry: string): Promise<string> {
  const { outputFiles } = await build({ entryPoints: [entry], bundle: true, write: false });
  return outputFiles.map((file) => file.text).join('\n');
}

/** Starts one page for all shots, so that shaders and textures are prepared only once. */
export async function openStudio(entry: string) {
  const script = await bundle(entry);
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // Software WebGL needs no graphics card; the watchdog would mistake a slow frame for a hang.
    args: [
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      '--disable-gpu-watchdog',
      '--disable-accelerated-2d-canvas',
    ],
  });
  const page = await browser.newPage({ offline: true });
  page.on('pageerror', (error) => console.error(error));
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(message.text());
  });
  await page.addScriptTag({ content: script });

  return {
    async photograph(shot: Shot): Promise<Buffer> {
      const dataUrl = await page.evaluate(
        (request) => (globalThis as unknown as StudioPage).photograph(request),
        shot,
      );
      return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
    },
    close: () => browser.close(),
  };
}
