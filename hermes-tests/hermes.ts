import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { transformSync } from '@babel/core';
import { build } from 'esbuild';

import { fixture } from '../testing/fixtures';

const FOLDERS = { 'linux x64': 'linux64', 'darwin x64': 'osx', 'darwin arm64': 'osx', 'win32 x64': 'win64' };
const folder = FOLDERS[`${process.platform} ${process.arch}`];

/** Why Hermes cannot run here, if it cannot. */
export const unavailable = !folder && `Meta ships no Hermes VM for ${process.platform} on ${process.arch}`;

/** The VM has no files, so the fixtures go into the bundle. */
const inlineFixtures = {
  name: 'fixtures',
  setup(bundler) {
    const texts = readdirSync(join(__dirname, '../testing/fixtures')).map((name) => [name, fixture(name)]);
    bundler.onLoad({ filter: /testing[\\/]fixtures\.ts$/ }, () => ({
      contents: `const texts = new Map(${JSON.stringify(texts)}); export const fixture = (name) => texts.get(name);`,
    }));
  },
};

async function compile(file) {
  const contents = `import { run } from ${JSON.stringify(file)};
    run().then((result) => print(JSON.stringify(result)), (error) => print(error.stack));`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
    target: 'es2020',
    plugins: [inlineFixtures],
  });
  const { code } = transformSync(outputFiles[0].text, {
    filename: 'bundle.js',
    configFile: false,
    compact: true,
    presets: [['babel-preset-expo', { enableBabelRuntime: false, unstable_transformProfile: 'hermes-v0' }]],
  });
  return readFileSync(join(__dirname, 'prelude.js'), 'utf8') + code;
}

/** Calls a module's async `run` on a real Hermes VM, and returns its result as JSON carries it. */
export async function runOnHermes(file) {
  const scratch = mkdtempSync(join(tmpdir(), 'diary-hermes-'));
  try {
    const script = join(scratch, 'bundle.js');
    writeFileSync(script, await compile(file));
    const vm = join(__dirname, `node_modules/hermes-engine-cli/${folder}-bin/hermes`);
    const output = execFileSync(vm, ['-O', '-w', script], { encoding: 'utf8', maxBuffer: 2 ** 28 });
    if (!output.startsWith('{')) throw new Error(`On Hermes: ${output}`);
    return JSON.parse(output);
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
