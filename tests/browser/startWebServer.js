import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { WEB_BUILD_DIRECTORY } from './exportWebBuild.js';

/** Serves the web build on a free loopback port. Returns `{url, close}`. */
export async function startWebServer() {
  const app = new Hono();
  app.use((context, next) => {
    context.header('Cache-Control', 'max-age=3600');
    return next();
  });
  app.use(serveStatic({ root: WEB_BUILD_DIRECTORY }));
  app.get('/favicon.ico', (context) => context.body(null, 204));

  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
