import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import { settings } from '../../domain/settings';
import { createFunctions } from '../../functions/src/createFunctions';
import { FUNCTIONS_URL } from '../addresses';
import { consoleRoutes } from './consoleRoutes';
import { payPageRoutes } from './payPage';
import { routes, type Routes } from './routes';
import { createStage } from './stage';

const app = initializeApp();
const stage = createStage(app);
const allRoutes: Routes = { ...routes, ...payPageRoutes, ...consoleRoutes };

const dev = onRequest(
  { region: settings.region, cors: true, timeoutSeconds: 1800 },
  async ({ method, path, body, query }, response) => {
    const route = allRoutes[`${method} ${path}` as keyof Routes];
    if (!route) {
      response.status(404).json({ error: `There is no ${method} ${path}` });
      return;
    }
    try {
      response.send(
        (await route(stage, method === 'GET' ? query : body)) ?? {},
      );
    } catch (error) {
      response.status(400).json({ error: (error as Error).message });
    }
  },
);

module.exports = {
  ...createFunctions(stage.fakes, {
    app,
    adapterSecrets: [],
    functionsUrl: () => FUNCTIONS_URL,
  }),
  dev,
};
