import { createApp } from '@tsugimeshi/backend/createApp.js';

/** Returns every production route of `backend` as `METHOD /path/:parameter`, from its router. */
export function listRoutes(backend) {
  const routes = createApp(backend.dependencies).routes.filter(({ path }) => path !== '/*');
  return [...new Set(routes.map(({ method, path }) => `${method} ${path}`))];
}
