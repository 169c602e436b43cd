import { execFile } from 'node:child_process';
import { mkdir, readFile, stat } from 'node:fs/promises';
import { relative } from 'node:path';
import { promisify } from 'node:util';

export interface PhoneBundle {
  megabytes: number;
  /** Every file in it, from the project's root. */
  sources: string[];
}

/** Metro's minified release bundle. It needs no native SDK. */
export const buildPhoneBundle = async (
  platform: 'android' | 'ios',
): Promise<PhoneBundle> => {
  await mkdir('build/bundles', { recursive: true });
  const file = `build/bundles/${platform}.js`;
  await promisify(execFile)('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  ]);
  const map: { sources: string[] } = JSON.parse(
    await readFile(`${file}.map`, 'utf8'),
  );
  return {
    megabytes: (await stat(file)).size / 1e6,
    sources: map.sources.map(source => relative('.', source)),
  };
};
