// The `flexshift` command for a checkout: it installs and builds first.
import './build.mjs';
import { pathToFileURL } from 'node:url';
import { BUILT_COMMAND } from './support.mjs';

// npm passes a stop signal only to the shell in between, which would leave the server running.
const shell = process.ppid;
setInterval(() => process.ppid === shell || process.emit('SIGTERM'), 250).unref();

await import(pathToFileURL(BUILT_COMMAND).href);
