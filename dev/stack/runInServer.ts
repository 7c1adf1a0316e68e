// Runs a command in server/ with the virtual environment and the development settings.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { configureStack, ROOT_DIRECTORY } from './stack.config';

const [command, ...commandArguments] = process.argv.slice(2);
if (!command) throw new Error('Usage: npm run server -- COMMAND [ARGUMENT...]');

const { status, error } = spawnSync(command, commandArguments, {
  cwd: path.join(ROOT_DIRECTORY, 'server'),
  env: configureStack('dev').environment,
  stdio: 'inherit',
});
if (error) console.error(`Cannot run ${command}: ${error.message}`);
process.exit(status ?? 1);
