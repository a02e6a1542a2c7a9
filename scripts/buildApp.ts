import { runExpo } from './support/runCommand';
import { runScript } from './support/runScript';

// React Native ships the Hermes compiler for macOS, Windows and x64 Linux only.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

/** `expo export` empties `outputDirectory`, so each export has a subdirectory of dist/ to itself. */
function exportApp(outputDirectory: string, args: string[]): Promise<void> {
  return runExpo(['export', '--output-dir', outputDirectory, '--source-maps', 'external', ...args]);
}

runScript(async () => {
  const bytecodeArgs = hasHermesCompiler ? [] : ['--no-bytecode'];
  await exportApp('dist/web', ['--platform', 'web']);
  await exportApp('dist/native', ['--platform', 'ios', '--platform', 'android', ...bytecodeArgs]);
});
