import { runServer } from './bootstrap.mjs';

await runServer(process.argv.slice(2));
