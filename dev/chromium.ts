import which from 'which';

/** How tests and benchmarks start the system's Chromium, which may have no graphics card. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.');
  return { executablePath, args: ['--enable-unsafe-swiftshader'] };
}
