import { build } from 'esbuild';
import { functions } from '../firebase.json';
import { prepareBundle } from './functionsBundle';

const [folder = functions.source] = process.argv.slice(2);

prepareBundle('functions/src/index.ts', folder).then(build);
