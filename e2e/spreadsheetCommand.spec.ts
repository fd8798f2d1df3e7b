import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { SPREADSHEET_LIMITS } from '@showroom/domain/api/spreadsheet';

import { demoFile } from './support/manage';
import { COMMAND } from './support/server';

test('the command line imports, refuses and exports a sheet', () => {
  const path = (name) => test.info().outputPath(name);
  function showroom(...args) {
    const { status, stdout, stderr } = spawnSync(
      process.execPath,
      [COMMAND, ...args, '--data', path('data')],
      {
        env: { ...process.env, DATABASE_URL: undefined },
        encoding: 'utf8',
      },
    );
    return `exit ${status}\n${stdout}${stderr}`;
  }
  mkdirSync(path('data'), { recursive: true });
  const demo = readFileSync(demoFile('catalogue.csv'), 'utf8');
  const sheet = path('sheet.csv');
  const pictures = ['--images', demoFile('pictures')];
  writeFileSync(sheet, demo.replace('520.00,,9,', '520.00,,9,sof-01-01-studio.webp'));

  expect(showroom('import', sheet)).toMatch(/^exit 1\n.*Row 2, column images/s);
  expect(showroom('import', sheet, ...pictures, '--dry-run')).toMatch(/^exit 0.*99 added/s);
  expect(showroom('import', sheet, ...pictures)).toMatch(/^exit 0.*99 added.*new variants only/s);
  expect(showroom('export', path('out.csv'))).toMatch(/^exit 0/);
  const lines = (text) => text.trim().split(/\r?\n/);
  const unmarked = lines(readFileSync(path('out.csv'), 'utf8')).map((line) =>
    line.replace(/,\w+$/, ''),
  );
  expect(unmarked).toEqual(lines(demo));

  truncateSync(sheet, SPREADSHEET_LIMITS.fileBytes + 1);
  expect(showroom('import', sheet)).toMatch(/^exit 1\n.*limit of 40 MB/s);
  expect(showroom('import', path('absent.csv'))).toMatch(/^exit 1\n.*Cannot read/s);
});
