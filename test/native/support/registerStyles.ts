import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const css = execFileSync('npx', ['--no', '--', 'tailwindcss', '--input', 'global.css'], {
  encoding: 'utf8',
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
});

/** Loads the app's Tailwind classes into NativeWind's native runtime, as its Metro transformer does. */
export function registerStyles() {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}
