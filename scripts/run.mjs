import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

// Expo's tools report usage and look up versions online unless told not to.
const quiet = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs a program in the project's root, and exits with its status if it fails. */
export function run(program, args, env = {}) {
  const PATH = join(root, 'node_modules/.bin') + delimiter + process.env.PATH;
  const shell = process.platform === 'win32';
  const options = { cwd: root, stdio: 'inherit', shell, env: { ...process.env, ...quiet, PATH, ...env } };
  const { status, error } = spawnSync(program, args, options);
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Installs the dependencies unless exactly these are installed already. A packed tarball has no lock file. */
export function installDependencies() {
  const locked = existsSync(join(root, 'package-lock.json'));
  const stamp = join(root, 'node_modules/.installed');
  const wanted = createHash('sha256')
    .update(readFileSync(join(root, locked ? 'package-lock.json' : 'package.json')))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  run('npm', locked ? ['ci', '--include=dev'] : ['install', '--include=dev', '--no-package-lock']);
  writeFileSync(stamp, wanted);
}
