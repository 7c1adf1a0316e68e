// Starts a freshly seeded server and a static export of the preview, for Playwright.
import { rmSync } from 'node:fs';
import path from 'node:path';

import { configureStack } from './stack.config';
import { prepareDatabase, runCommand, runServers, writePreviewFiles } from './stack.service';

const stack = configureStack(process.argv[2] === 'screenshots' ? 'screenshots' : 'e2e');
const previewDirectory = path.join(stack.directory, 'preview');

rmSync(stack.directory, { recursive: true, force: true });
prepareDatabase(stack);
runCommand(stack, 'npm run --silent build:assets');
runCommand(
  stack,
  `concurrently --kill-others-on-fail "python -m dev.seed prepare && python -m dev.seed load" "expo export --output-dir '${previewDirectory}' dev/preview"`,
);
runCommand(stack, 'python server/manage.py collectstatic --no-input --verbosity 0');
writePreviewFiles(stack, previewDirectory);

runServers(stack, {
  preview: `serve --single --no-request-logging --no-clipboard --listen tcp://127.0.0.1:${stack.ports.preview} '${previewDirectory}'`,
  // The API starts last, because its health check tells Playwright that the stack is ready.
  api: `python server/manage.py poll_hazards && exec gunicorn config.wsgi --bind 127.0.0.1:${stack.ports.api} --workers 2 --threads 4 --log-level warning`,
});
