import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { type Capture, captureSchema } from '../homes/Capture';

const MAX_CAPTURE_BYTES = 50_000_000;

export function readCaptureFile(filePath: string): Capture {
  const { size } = statSync(filePath);
  if (size > MAX_CAPTURE_BYTES) {
    throw new Error(`Capture is too large: bytes=${size}, maxBytes=${MAX_CAPTURE_BYTES}`);
  }
  const json = new TextDecoder().decode(readFileSync(filePath));
  const result = captureSchema.safeParse(JSON.parse(json));
  if (!result.success) throw new Error(`Invalid capture:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function readSimulatedCapture(name: string): Capture {
  return readCaptureFile(path.join(__dirname, '..', 'captures', `${name}.capture.json`));
}
