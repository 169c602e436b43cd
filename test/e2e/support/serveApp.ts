import { serveBuiltApp } from '../../../dev/tooling/page';

export default async () => {
  let stop;
  await serveBuiltApp(cleanup => (stop = cleanup));
  return stop;
};
