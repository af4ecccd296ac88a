import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** How to launch the system's Chromium: `CHROMIUM_PATH`, or the one on PATH. */
export const launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ||
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean),
  args: ['--disable-gpu', '--disable-quic'],
};
