import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// The build keeps this depth: apps/server/dist/bin stands in for apps/server/src/platform.
const root = join(import.meta.dirname, '../../../..');

export const VERSION: string = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')).version;
export const WEB_APP_FOLDER = join(root, 'apps/mobile/dist');
