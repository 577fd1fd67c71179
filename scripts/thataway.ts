// The `thataway` command, from source. npm runs a script at the project's root; this goes back to
// where it was typed, so that relative paths mean what they say, and keeps the data at the root.
import { join } from 'node:path';

import { ROOT } from './paths';

process.env.DATA_DIR ||= join(ROOT, 'data');
process.chdir(process.env.INIT_CWD ?? '.');

void import('../server/src/cli');
