// Writes server/openapi.json and the app's endpoints and types. With --check, fails when either is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

const DESCRIPTION_PATH = 'server/openapi.json';
const ENDPOINTS_PATH = 'app/api/generated.ts';
const isCheck = process.argv.includes('--check');

function writeOrCheck(path, content) {
  if (!isCheck) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale. Run: npm run generate:api`);
    process.exit(1);
  }
}

const description = execFileSync('.venv/bin/python', ['-m', 'kaizhang.openapi'], {
  cwd: 'server',
  encoding: 'utf8',
  maxBuffer: Infinity,
});
writeOrCheck(DESCRIPTION_PATH, description);

const endpoints = await generateEndpoints({
  schemaFile: DESCRIPTION_PATH,
  apiFile: './baseApi',
  apiImport: 'baseApi',
  exportName: 'generatedApi',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
  useUnknown: true,
  prettierConfigFile: '.prettierrc',
});
writeOrCheck(
  ENDPOINTS_PATH,
  `// Generated from ${DESCRIPTION_PATH} by \`npm run generate:api\`. Do not edit.\n${endpoints}`
);
