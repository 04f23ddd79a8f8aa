import { writeFileSync } from 'node:fs';

import { buildTable, TABLE_PATH } from './buildTable';

writeFileSync(TABLE_PATH, buildTable());
