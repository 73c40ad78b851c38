import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Snapshot } from '../../src/mesh/model';
import { readCaptureFile } from './readCaptureFile';
import { REPLAY_FORMATS } from './replayFormats';
import { scanCapture } from './scanCapture';

const USAGE = `Usage: npm run -s replay -- [--format FORMAT] [--previous CAPTURE] CAPTURE...
FORMAT is one of: ${[...REPLAY_FORMATS.keys()].join(', ')}`;

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function reportError(error: unknown): void {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}

async function scanFile(filePath: string, previous?: Snapshot): Promise<Snapshot> {
  try {
    // npm runs scripts in the project root and records the caller's directory in INIT_CWD.
    const capture = readCaptureFile(path.resolve(String(process.env.INIT_CWD ?? ''), filePath));
    return await scanCapture(capture, previous);
  } catch (error) {
    throw new Error(`${filePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}

async function replayCaptures(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      format: { type: 'string', default: 'export' },
      previous: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const format = REPLAY_FORMATS.get(values.format.trim().toLowerCase());
  if (!format) throw new Error(`Unknown format: format=${values.format}\n${USAGE}`);
  if (positionals.length === 0) throw new Error(USAGE);

  const previous = values.previous === undefined ? undefined : await scanFile(values.previous);
  for (const filePath of positionals) {
    try {
      console.log(JSON.stringify(format(await scanFile(filePath, previous), previous)));
    } catch (error) {
      reportError(error);
    }
  }
}

// A reader such as `head` closes the pipe when it has enough output.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') reportError(error);
});

replayCaptures().catch(reportError);
