import { build } from 'esbuild';
import { prepareBundle } from './functionsBundle';

prepareBundle('functions/src/index.ts', 'build/functions').then(build);
