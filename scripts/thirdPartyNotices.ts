import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ThirdPartyNotice } from '@/types/notices';

const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

function readLicenseText(directory: string): string {
  return readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n')
    .replace(/\r/g, '')
    .trim();
}

/** The notices of the packages that `modulePaths`, from a bundle's source map, belong to. */
export function createNotices(modulePaths: readonly string[]): ThirdPartyNotice[] {
  const directories = modulePaths.flatMap((file) => PACKAGE_DIRECTORY_PATTERN.exec(file) ?? []);
  const noticesByText = new Map<string, ThirdPartyNotice>();

  for (const directory of [...new Set(directories)].sort()) {
    const manifest = readFileSync(path.join(directory, 'package.json'), 'utf8');
    const { name, license }: { name: string; license: string } = JSON.parse(manifest);
    const text = readLicenseText(directory);
    const notice = noticesByText.get(text || name) ?? { packageNames: [], license, text };
    if (!notice.packageNames.includes(name)) notice.packageNames.push(name);
    noticesByText.set(text || name, notice);
  }
  return [...noticesByText.values()];
}
