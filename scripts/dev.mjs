// Starts the API, Metro and the browser preview, and prints their addresses once they answer.
import { existsSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import concurrently from 'concurrently';

const POLL_INTERVAL_MS = 300;
const { PORT = '8000', METRO_PORT = '8081', PREVIEW_PORT = '5173' } = process.env;
const apiUrl = `http://127.0.0.1:${PORT}`;
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;

async function fetchWhenReady(url) {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return response;
    }
    await delay(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printAddresses() {
  const [loginsResponse] = await Promise.all([fetchWhenReady(`${apiUrl}/dev/logins`), fetchWhenReady(previewUrl)]);
  const { items: logins } = await loginsResponse.json();
  const lines = [
    `Browser preview  ${previewUrl}`,
    `API              ${apiUrl}/docs`,
    `Metro            http://localhost:${METRO_PORT}`,
    '',
    `Test logins (the SMS code appears in the preview, and at ${apiUrl}/dev/sms/<number>):`,
    ...logins.map(({ phone, role, storeName }) => `  ${phone}  ${role}  ${storeName}`),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
if (!existsSync('server/.venv')) {
  console.error("The server's packages are not installed. Run: poetry -C server install");
  process.exit(1);
}

const { result } = concurrently(
  [
    { name: 'api', command: '.venv/bin/python -m dev', cwd: 'server', env: { PORT } },
    { name: 'metro', command: `react-native start --port ${METRO_PORT} --no-interactive` },
    {
      name: 'preview',
      command: `vite --config dev/vite.config.mts --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort --logLevel warn`,
      env: { VITE_API_URL: apiUrl },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' }
);
printAddresses();
await result.catch(() => process.exit(1));
