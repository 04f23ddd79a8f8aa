import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

// Expo's tools report usage and look up versions online unless told not to. Offline, they also hide the account
// that Expo Go checks on an iPhone, so the caller's own setting stands.
const quiet = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs a program, by default in the project's root, and exits with its status if it fails. */
export function run(program, args, env = {}, cwd = root) {
  const PATH = join(root, 'node_modules/.bin') + delimiter + process.env.PATH;
  const shell = process.platform === 'win32';
  const options = { cwd, stdio: 'inherit', shell, env: { ...quiet, ...process.env, PATH, ...env } };
  const { status, error } = spawnSync(program, args, options);
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Installs a folder's dependencies unless exactly these are there already. A packed tarball has no lock file. */
export function installDependencies(folder = '.') {
  const path = (name) => join(root, folder, name);
  const locked = existsSync(path('package-lock.json'));
  const stamp = path('node_modules/.installed');
  const wanted = createHash('sha256')
    .update(readFileSync(path(locked ? 'package-lock.json' : 'package.json')))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  run('npm', [...(locked ? ['ci'] : ['install', '--no-package-lock']), '--include=dev'], {}, path('.'));
  writeFileSync(stamp, wanted);
}
