import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { concurrently } from 'concurrently';

import { ROOT_DIRECTORY, type Stack } from './stack.config';
import type { PreviewConfig } from '../preview/previewConfig';

const SQLITE_DIRECTORY = 'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm';

/** Runs a shell command to completion, and exits with its status if it fails. */
export function runCommand({ environment }: Stack, command: string): void {
  const { status } = spawnSync(command, {
    cwd: ROOT_DIRECTORY,
    env: environment,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

export function prepareDatabase(stack: Stack): void {
  mkdirSync(path.join(stack.directory, 'static'), { recursive: true });
  runCommand(stack, `python -m dev.database ${stack.name === 'dev' ? '' : '--recreate'}`);
  runCommand(stack, 'python server/manage.py migrate --verbosity 0');
}

/** Writes the files that the preview loads at run time into `publicDirectory`. */
export function writePreviewFiles({ ports, startPosition }: Stack, publicDirectory: string): void {
  const outputDirectory = path.join(publicDirectory, 'generated');
  mkdirSync(outputDirectory, { recursive: true });
  for (const sourcePath of [
    `${SQLITE_DIRECTORY}/sqlite3.mjs`,
    `${SQLITE_DIRECTORY}/sqlite3.wasm`,
    'assets/generated/icon.png',
  ]) {
    copyFileSync(
      path.join(ROOT_DIRECTORY, sourcePath),
      path.join(outputDirectory, path.basename(sourcePath)),
    );
  }
  const config: PreviewConfig = { ports, startPosition };
  writeFileSync(
    path.join(outputDirectory, 'previewConfig.js'),
    `window.previewConfig = ${JSON.stringify(config)};`,
  );
}

/** Runs `commands` with the worker, inbox and upstream stub until one fails or on Ctrl-C. */
export function runServers({ ports, environment }: Stack, commands: Record<string, string>): void {
  const allCommands = {
    worker: 'python server/manage.py procrastinate worker --concurrency 2',
    inbox: `maildev --silent --ip 127.0.0.1 --smtp ${ports.smtp} --web-ip 127.0.0.1 --web ${ports.inbox}`,
    upstream: `python -m dev.upstream_stub ${ports.upstreamStub}`,
    ...commands,
  };
  const { result } = concurrently(
    Object.entries(allCommands).map(([name, command]) => ({ name, command, env: environment })),
    { cwd: ROOT_DIRECTORY, killOthersOn: 'failure', killTimeout: 5000, prefixColors: 'auto' },
  );
  result.catch(() => process.exit(1));
}
