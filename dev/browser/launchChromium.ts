import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(): Promise<Browser> {
  const [executablePath] = [
    process.env.CHROMIUM_PATH as string | undefined,
    ...CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })),
  ].filter(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  return chromium.launch({ executablePath });
}
