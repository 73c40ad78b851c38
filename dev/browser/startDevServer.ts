import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import getPort from 'get-port';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

interface DevServer {
  url: string;
  stop: () => void;
}

/** Serves the dev entry on a free localhost port. */
export async function startDevServer(): Promise<DevServer> {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://localhost:${port}`;
  const server = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost', '--port', String(port)],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_METRO_LAZY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  const stop = (): void => void server.kill();
  process.once('exit', stop);

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadlineMs && server.exitCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return { url, stop };
    await setTimeout(POLL_INTERVAL_MS);
  }
  stop();
  throw new Error(`Dev server did not start: port=${port}, timeoutMs=${START_TIMEOUT_MS}`);
}
