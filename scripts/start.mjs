// Installs and builds what the command needs, then runs the city-guide command in this process.
import { build } from './tasks.mjs';

const args = process.argv.slice(2);
const servesPages = args[0] === 'serve' && !args.some((arg) => ['--api-only', '--help', '-h'].includes(arg));
build(servesPages ? [] : ['server']);

// npm runs scripts in the project's folder, but paths were typed from the caller's.
process.chdir(process.env.INIT_CWD ?? '.');
await import(new URL('../dist/server/cli.mjs', import.meta.url).href);
