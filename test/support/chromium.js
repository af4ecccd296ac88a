import which from 'which';

// The headless shell starts in a fraction of the time, where it is installed.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** How to launch the system's Chromium: `CHROMIUM_PATH`, or the one on PATH. */
export const launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ||
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean),
  args: ['--disable-gpu', '--disable-quic'],
};
