// Writes the OpenAPI file and the app's API types. With --check, fails if either is out of date.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { configureStack } from './stack.config';

const SCHEMA_PATH = 'server/openapi.yaml';
const TYPES_PATH = 'src/shared/api/schema.generated.ts';

function generateFile(outputPath: string, command: string, commandArguments: string[]): void {
  const content = execFileSync(command, commandArguments, {
    env: configureStack('dev').environment,
    encoding: 'utf8',
  });
  if (!process.argv.includes('--check')) {
    writeFileSync(outputPath, content);
  } else if (readFileSync(outputPath, 'utf8') !== content) {
    console.error(`${outputPath} is out of date. Run npm run generate:api.`);
    process.exit(1);
  }
}

generateFile(SCHEMA_PATH, 'python', [
  'server/manage.py',
  'spectacular',
  '--validate',
  '--fail-on-warn',
]);
generateFile(TYPES_PATH, 'openapi-typescript', [SCHEMA_PATH]);
