import { build } from 'esbuild';
import { prepareBundle } from '../tools/functionsBundle';
import { runCommand } from './tooling/command';
import { buildPhoneBundle } from './tooling/phoneBundle';
import { SetupProblem } from './tooling/prerequisites';

const requireOnlyShippedCode = (
  name: string,
  entry: string,
  sources: string[],
): void => {
  if (!sources.includes(entry)) {
    throw new SetupProblem(
      `${name} does not list ${entry}, so its files cannot be checked.`,
    );
  }
  const strays = sources.filter(source => /^(dev|test|bench)\//.test(source));
  if (strays.length > 0) {
    throw new SetupProblem(
      `${name} holds development code: ${strays.join(', ')}`,
    );
  }
  console.log(
    `${name}: ${sources.length} files, none from dev/, test/ or bench/`,
  );
};

runCommand(async () => {
  const entry = 'functions/src/index.ts';
  const { metafile } = await build({
    ...(await prepareBundle(entry, 'build/functions')),
    metafile: true,
  });
  requireOnlyShippedCode(
    'The release functions',
    entry,
    Object.keys(metafile.inputs),
  );
  for (const platform of ['android', 'ios'] as const) {
    const { megabytes, sources } = await buildPhoneBundle(platform);
    requireOnlyShippedCode(
      `The ${platform} bundle (${megabytes.toFixed(2)} MB)`,
      'index.js',
      sources,
    );
  }
});
