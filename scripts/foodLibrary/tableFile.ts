import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads a text table beside this module, without its blank lines and # comments. */
export function readTableLines(fileName: string): string[] {
  return readFileSync(path.join(__dirname, fileName), 'utf8')
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'));
}
