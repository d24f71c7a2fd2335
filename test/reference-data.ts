import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parse } from 'csv-parse/sync';

const folder = process.env.REFERENCE_DATA ?? resolve(import.meta.dirname, '../../shared/data');

/** The path of an official yardstick file, which the project does not ship. Skips without it. */
export function referenceFile(test: { skip(note: string): void }, name: string): string {
  const path = resolve(folder, name);
  if (existsSync(path)) return path;
  const note = `reference data ${name} was not found; set REFERENCE_DATA to its folder`;
  if (process.env.CI === 'true') throw new Error(note);
  console.warn(`Skipped: ${note}`);
  test.skip(note);
  return path;
}

export function referenceRows(test: { skip(note: string): void }, name: string) {
  return parse<Record<string, string>>(readFileSync(referenceFile(test, name)), { columns: true });
}
