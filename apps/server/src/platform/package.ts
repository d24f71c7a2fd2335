import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

function findRoot(folder: string): string {
  return existsSync(join(folder, 'LOOK.md')) ? folder : findRoot(dirname(folder));
}

const root = findRoot(import.meta.dirname);

export const VERSION: string = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')).version;
export const WEB_APP_FOLDER = join(root, 'apps/mobile/dist');
