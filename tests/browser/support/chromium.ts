import which from 'which';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH or a Chromium on PATH. Without either, ends the process with one line. */
export function findChromium(): string {
  const programPath =
    process.env.CHROMIUM_PATH ??
    PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (programPath) return programPath;
  console.error('Chromium is required for the browser tests: put it on PATH or set CHROMIUM_PATH.');
  process.exit(1);
}
