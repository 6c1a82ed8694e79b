// Starts the API, Metro and the browser preview, and prints their addresses once they answer.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const POLL_INTERVAL_MS = 300;
const { PORT = '8000', METRO_PORT = '8081', PREVIEW_PORT = '5173' } = process.env;
const apiUrl = `http://127.0.0.1:${PORT}`;
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;
const children = [];

async function fetchWhenReady(url) {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return response;
    }
    await delay(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

function printAddresses(logins) {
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

function stopProcesses() {
  children.forEach((child) => child.kill());
}

/** When one process exits, the others are stopped, so that its error is the last output. */
function startProcess(command, args, { cwd, env } = {}) {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: ['ignore', 'inherit', 'inherit'] });
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopProcesses();
  });
  children.push(child);
}

async function runDevServers() {
  startProcess('.venv/bin/python', ['-m', 'dev'], { cwd: 'server', env: { PORT } });
  const { items: logins } = await (await fetchWhenReady(`${apiUrl}/dev/logins`)).json();

  startProcess('react-native', ['start', '--port', METRO_PORT, '--no-interactive']);
  const viteArgs = ['--config', 'dev/vite.config.mts', '--host', '127.0.0.1', '--port', PREVIEW_PORT, '--strictPort'];
  startProcess('vite', [...viteArgs, '--logLevel', 'warn'], { env: { VITE_API_URL: apiUrl } });
  await fetchWhenReady(previewUrl);
  printAddresses(logins);
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
if (!existsSync('server/.venv')) {
  console.error("The server's packages are not installed. Run: poetry -C server install");
  process.exit(1);
}
process.on('SIGINT', stopProcesses).on('SIGTERM', stopProcesses);
runDevServers();
