import { OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from './ApiError.js';
import { addAccountRoutes } from './controllers/accountController.js';
import { addAiRoutes } from './controllers/aiController.js';
import { addAuthRoutes } from './controllers/authController.js';
import { addClientRoutes } from './controllers/clientController.js';
import { addEntitlementRoutes } from './controllers/entitlementController.js';
import { addLinkRoutes } from './controllers/linkController.js';
import { addMediaRoutes } from './controllers/mediaController.js';
import { addSyncRoutes } from './controllers/syncController.js';
import { addSystemRoutes } from './controllers/systemController.js';
import { createRouteRegistrar } from './http/createRouteRegistrar.js';
import { createErrorHandler, createValidationError } from './http/errorResponses.js';
import {
  createCorsMiddleware,
  createRequestLogger,
  setSecurityHeaders,
} from './http/middleware.js';

function rejectInvalidInput({ success, target, error }) {
  if (success) return;
  throw target === 'param'
    ? new ApiError('not_found', 'The id in the path is malformed')
    : createValidationError(error);
}

/** Returns the Hono app. `dependencies` holds the settings, the repositories and every service. */
export function createApp(dependencies) {
  const { settings, logger } = dependencies;
  const app = new OpenAPIHono({ defaultHook: rejectInvalidInput });
  const handleError = createErrorHandler(logger);
  app.onError(handleError);
  app.notFound((context) => handleError(new ApiError('not_found', 'No such route'), context));
  app.use(
    createRequestLogger(logger),
    setSecurityHeaders,
    createCorsMiddleware(settings.corsOrigins),
  );

  const addRoute = createRouteRegistrar(app, dependencies);
  addAuthRoutes(addRoute, dependencies);
  addAccountRoutes(addRoute, dependencies);
  addSyncRoutes(addRoute, dependencies);
  addMediaRoutes(addRoute, dependencies);
  addLinkRoutes(addRoute, dependencies);
  addClientRoutes(addRoute, dependencies);
  addAiRoutes(addRoute, dependencies);
  addEntitlementRoutes(addRoute, dependencies);
  addSystemRoutes(addRoute, dependencies, app);
  return app;
}
