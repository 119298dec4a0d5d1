import { execSync } from 'node:child_process';

/** Launches the Chromium that `CHROMIUM` names, or else the one on the PATH. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
  args: ['--disable-gpu', '--disable-quic'],
};
