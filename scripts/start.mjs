import path from 'node:path';
import { projectRoot, runServer } from './bootstrap.mjs';

await runServer(['demo', '--data', path.join(projectRoot, '.data'), ...process.argv.slice(2)]);
