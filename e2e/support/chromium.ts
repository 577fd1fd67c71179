import { execSync } from 'node:child_process';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  try {
    const lookUp = NAMES.map((name) => `command -v ${name}`).join(' || ');
    return execSync(lookUp, { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('No Chromium on PATH. Install it, or name a browser in CHROMIUM.');
  }
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? findChromium(),
  args: ['--disable-quic'],
};
