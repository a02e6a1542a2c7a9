import { parseArgs } from 'node:util';

import { COMMANDS } from './operator/commands';
import { initializeAdminApp } from './support/firebaseTarget';
import { runScript, ScriptError } from './support/runScript';

const USAGE = [
  'Usage: npm run operator -- --project <id> [--emulator <host:port>] <command>',
  ...Object.entries(COMMANDS).map(([name, { parameters }]) => `  ${name} ${parameters.join(' ')}`),
].join('\n');

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, emulator: { type: 'string' } },
  });
  const [name = '', ...commandValues] = positionals;
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!values.project || command?.parameters.length !== commandValues.length) throw new ScriptError(USAGE);

  initializeAdminApp({ projectId: values.project, emulatorHost: values.emulator });
  const result = await command.run(...commandValues);
  console.log(typeof result === 'string' ? result : `Done: ${positionals.join(' ')}`);
});
