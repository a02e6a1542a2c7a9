import { execFileSync } from 'node:child_process';

/** Jest's global setup. It runs Tailwind once, and the workers inherit the result through the environment. */
export default function compileStyles() {
  process.env.NATIVE_TEST_CSS = execFileSync('node_modules/.bin/tailwindcss', ['--input', 'global.css'], {
    encoding: 'utf8',
    // NativeWind's output for Android differs only in the `elevation` of shadow classes.
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: 'pipe',
  });
}
