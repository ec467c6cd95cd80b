import { execSync } from 'node:child_process';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  serviceWorkers: 'block',
  reducedMotion: 'reduce',
} as const;

const findChromium = () =>
  execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();

export const launchOptions = (...args: string[]) => ({
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--disable-gpu', '--disable-quic', ...args],
});
