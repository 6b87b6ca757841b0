import { findOrInstall, onPath } from './shell.js';

const find = () => process.env.CHROMIUM ?? ['chromium', 'chromium-browser', 'google-chrome'].map(onPath).find(Boolean);

/** Playwright's launch options for the system's Chromium, with its own background traffic off. */
export const chromiumOptions = () => ({
  executablePath: findOrInstall(find, 'chromium', 'Install Chromium, or set CHROMIUM to its path.'),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
});
