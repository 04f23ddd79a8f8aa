import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { installDependencies, root, run } from './run.mjs';

// Only the production page gets this: the development server needs a socket to reload.
const POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "font-src 'self'",
  "img-src 'self' data:",
  "connect-src 'none'",
  "form-action 'none'",
  "base-uri 'none'",
].join('; ');

function buildWeb() {
  run('expo', ['export', '--platform', 'web', '--output-dir', 'dist/web']);
  const web = join(root, 'dist/web');
  const fonts = readdirSync(web, { recursive: true })
    .filter((path) => path.endsWith('.ttf'))
    .map((path) => `<link rel="preload" as="font" href="/${path.replaceAll('\\', '/')}" crossorigin />`);
  const head = [
    '<meta charset="utf-8" />',
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}" />`,
    ...fonts,
  ];
  const page = join(web, 'index.html');
  // A browser asks for the icon again whenever the address changes, which would be a request made offline.
  const icon = `data:image/png;base64,${readFileSync(join(root, 'assets/favicon.png'), 'base64')}`;
  writeFileSync(page, readFileSync(page, 'utf8').replace(head[0], head.join('\n    ')).replace('/favicon.ico', icon));
}

function buildPhones() {
  // Hermes ships no compiler for Linux on Arm.
  const plain = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  run('expo', ['export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'dist/phones', ...plain]);
}

installDependencies();
buildWeb();
if (!process.argv.includes('--web')) buildPhones();
