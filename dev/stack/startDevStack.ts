import { existsSync } from 'node:fs';

import { configureStack } from './stack.config';
import { prepareDatabase, runCommand, runServers, writePreviewFiles } from './stack.service';

if (!existsSync('server/.venv')) {
  console.error("server/.venv is missing. Install the server's packages as the README describes.");
  process.exit(1);
}

const stack = configureStack('dev');
const { ports } = stack;

prepareDatabase(stack);
runCommand(stack, 'python -m dev.seed prepare');
writePreviewFiles(stack, 'dev/preview/public');

console.log(`
Tarnway is starting on ${stack.dataset === 'real' ? 'agency data' : 'the demo park'}. Ctrl-C stops everything.

  Browser preview  http://localhost:${ports.preview}
  Metro (phone)    http://localhost:${ports.metro}
  API              http://localhost:${ports.api}/api/v1/places/
  Mail inbox       http://localhost:${ports.inbox}
  Upstream stub    http://localhost:${ports.upstreamStub}
`);

runServers(stack, {
  // All interfaces, so that a phone on the same network reaches the API.
  api: `python server/manage.py runserver 0.0.0.0:${ports.api}`,
  seed: 'python -m dev.seed load && python server/manage.py poll_hazards',
  phone: `expo start --dev-client --port ${ports.metro}`,
  preview: `expo start dev/preview --port ${ports.preview}`,
});
