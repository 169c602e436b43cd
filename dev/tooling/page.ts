import { resolve } from 'node:path';
import type { InlineConfig } from 'vite';
import { HOST, PORTS } from '../addresses';
import type { OnStop } from './command';

// The libraries' own browser files come first. Some ship JSX in .js files.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

const configFor = async (
  mode: 'development' | 'production',
): Promise<InlineConfig> => ({
  mode,
  configFile: false,
  root: resolve('dev/browser'),
  cacheDir: resolve('node_modules/.vite'),
  logLevel: 'error',
  plugins: [(await import('@vitejs/plugin-react')).default()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    // With `jsnext:main`, moment loads twice and Indonesian dates stay English.
    mainFields: ['browser', 'module'],
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  server: { host: HOST, port: PORTS.page, strictPort: true },
  preview: { port: PORTS.page },
});

/** Serves the console and the app, and reloads them on every edit. */
export const servePage = async (onStop: OnStop): Promise<void> => {
  const { createServer } = await import('vite');
  const server = await (
    await createServer(await configFor('development'))
  ).listen();
  onStop(() => server.close());
};

const OUT_DIR = resolve('build/web');

/** A production build of one page, which `serveBuiltApp` serves under its file name. */
export const buildPage = async (
  folder: string,
  page: string,
): Promise<void> => {
  const { build } = await import('vite');
  await build({
    ...(await configFor('production')),
    root: resolve(folder),
    build: {
      outDir: OUT_DIR,
      emptyOutDir: page === 'app.html',
      rolldownOptions: { moduleTypes, input: resolve(folder, page) },
    },
  });
};

export const serveBuiltApp = async (onStop: OnStop): Promise<void> => {
  const { preview } = await import('vite');
  await buildPage('dev/browser', 'app.html');
  // Built by itself, so that the app shares no chunk with the console.
  await buildPage('dev/browser', 'index.html');
  const server = await preview({
    ...(await configFor('production')),
    build: { outDir: OUT_DIR },
  });
  onStop(() => server.close());
};
