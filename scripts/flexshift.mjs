// The `flexshift` command for a checkout: it installs and builds first.
import './build.mjs';
import { pathToFileURL } from 'node:url';
import { BUILT_COMMAND } from './support.mjs';

await import(pathToFileURL(BUILT_COMMAND).href);
