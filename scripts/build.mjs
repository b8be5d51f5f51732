import { build } from './tasks.mjs';

build(process.argv.slice(2));
