import which from 'which';

/** How tests and benchmarks start the system's Chromium, which may have no graphics card. */
export function chromiumOptions(moreArgs: string[] = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.');
  const args = [
    // Only the map is left to the emulated graphics card, which is slow at everything else too.
    '--disable-gpu',
    '--enable-unsafe-swiftshader',
    // Nothing reaches beyond loopback, so the map shows its bundled outline.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ...moreArgs,
  ];
  return { executablePath, args };
}
