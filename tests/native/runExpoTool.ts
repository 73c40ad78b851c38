import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Runs a program of the `expo` package offline and returns its standard output. */
export function runExpoTool(
  tool: 'cli' | 'autolinking',
  toolArguments: string[],
  workingDirectory = PROJECT_DIRECTORY,
): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...toolArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
