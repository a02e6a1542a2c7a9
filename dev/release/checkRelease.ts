import { resolveFromRoot } from '@/scripts/support/paths';
import { runScript, ScriptError } from '@/scripts/support/runScript';

import { findDevCode } from './findDevCode';

const RELEASE_DIRECTORIES = [
  'dist/web/_expo/static/js/web',
  'dist/native/_expo/static/js/ios',
  'dist/native/_expo/static/js/android',
  'functions/lib',
];

runScript(async () => {
  const problems = RELEASE_DIRECTORIES.flatMap((directory) => findDevCode(resolveFromRoot(directory)));
  if (problems.length > 0) throw new ScriptError(['The release check failed:', ...problems].join('\n  '));
  console.log('The web, iOS, Android and functions bundles contain nothing from dev/.');
});
