import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (files, patterns) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const theApp = { group: ['@showroom/app', '**/app/src/**'], message: 'Nothing imports the app.' };
const theServer = {
  group: ['@showroom/server', '**/server/src/**'],
  message: 'Imports point one way: app → domain ← server.',
};
const ownStorage = {
  group: ['zustand/middleware'],
  importNames: ['persist'],
  message: 'Use deviceStore, which a sign-out wipes.',
};
const io = { group: ['node:*', 'react', 'react-native'], message: 'The domain is pure: no I/O.' };

/** For the files that are `depth` folders below server/src. */
function featureBoundary(depth) {
  const up = `^(\\.\\./){${depth}}`;
  const inside = {
    regex: `${up}(?!database/columns$)\\w+/(?!tables$)`,
    message: "A feature imports only another's index or tables.",
  };
  const above = {
    regex: `${up}(shop|features)$`,
    message: 'These name every feature. Ask for the parts that you need, as Routes<Needs>.',
  };
  const rule = forbidImports([`server/src/${'*/'.repeat(depth)}*.ts`], [theApp, inside, above]);
  // These two put the features together.
  return { ...rule, ignores: [...rule.ignores, 'server/src/cli/**', 'server/src/http/server.ts'] };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', '.showroom-*']),
  { files: ['app/**'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  { ignores: ['app/**'], extends: [typescript.configs.strict] },
  { files: ['app/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    ignores: ['app/**'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['app/src/**', 'domain/src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      // The types' `lib` keeps out the rest of what Hermes lacks.
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  // Each launch of the app loads its modules afresh.
  { files: ['app/journeys/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbidImports(['app/**'], [theServer, ownStorage]),
  forbidImports(['app/src/stores/deviceStore.ts'], [theServer]),
  forbidImports(['server/**'], [theApp]),
  [1, 2, 3].map(featureBoundary),
  forbidImports(['domain/**'], [theApp, theServer, io]),
);
