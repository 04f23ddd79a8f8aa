import { installDependencies, run } from './run.mjs';

installDependencies();
run('expo', ['start', '--go', ...(process.stdout.isTTY ? ['--web'] : []), ...process.argv.slice(2)]);
