import which from 'which';

import { ScriptError } from '@/scripts/support/runScript';

const DISABLED_FEATURES = [
  // These load a hidden page for every browser context, which takes 1.4 s of CPU each time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The flag replaces Playwright's list, so the rest repeat the entries that apply on Linux.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

/** The headless shell comes first, since it needs less CPU for each page. */
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium'];

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new ScriptError(
      `${commands.join(' or ')} was not found. Put Chromium on PATH, or set CHROMIUM_PATH to it or to Chrome.`,
    );
  }
  return executablePath;
}

/** Returns Playwright launch options for the installed Chromium, which can reach only loopback. */
export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      // The Firestore SDK probes a Google address when it is offline.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--no-first-run',
    ],
  };
}
