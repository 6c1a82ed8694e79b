import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';

import { expect } from '@playwright/test';

const SERVER_DIRECTORY = join(__dirname, '../../server');
export const SERVER_START_TIMEOUT_MS = 120_000;

export interface ApiServer {
  url: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the server's dev entry on an empty database, which the server drops when it stops. */
export async function startApiServer(): Promise<ApiServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn('.venv/bin/python', ['-m', 'dev', '--temporary-database', '--no-demo-data'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: String(port) },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'exit');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  async function checkHealth(): Promise<boolean> {
    if (child.exitCode !== null) {
      throw new Error(`The API server exited with code ${child.exitCode}:\n${errorOutput}`);
    }
    return fetch(`${url}/health`).then(
      (response) => response.ok,
      () => false
    );
  }

  await expect.poll(checkHealth, { timeout: SERVER_START_TIMEOUT_MS, intervals: [250] }).toBe(true);
  return {
    url,
    async stop() {
      child.kill('SIGTERM');
      await exit;
      if (errorOutput.includes('Traceback')) {
        process.stderr.write(errorOutput);
      }
    },
  };
}
