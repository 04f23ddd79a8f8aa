import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

import { root } from './run.mjs';

const port = Number(process.env.PORT ?? 8080);

// Every address gets the one page, so that /day/2027-01-06 can be opened directly.
const files = sirv(process.env.SITE ?? join(root, 'dist/web'), { single: true, etag: true, dev: true });
createServer(files).listen(port, '127.0.0.1', () => console.log(`The web build is at http://127.0.0.1:${port}`));
