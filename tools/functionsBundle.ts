import { mkdir, writeFile } from 'node:fs/promises';
import type { BuildOptions } from 'esbuild';
import { dependencies } from '../package.json';

/** Installed where the functions run; everything else is bundled. */
const INSTALLED = ['firebase-admin', 'firebase-functions', 'sharp'] as const;

/** Prepares a folder that the Firebase CLI can load, and says how to fill it. */
export const prepareBundle = async (
  entry: string,
  folder: string,
): Promise<BuildOptions> => {
  await mkdir(folder, { recursive: true });
  const manifest = {
    name: 'kunang-functions',
    private: true,
    main: 'index.js',
    dependencies: Object.fromEntries(
      INSTALLED.map(name => [name, dependencies[name]]),
    ),
  };
  await writeFile(`${folder}/package.json`, JSON.stringify(manifest, null, 2));
  return {
    entryPoints: [entry],
    outfile: `${folder}/index.js`,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: [...INSTALLED],
  };
};
