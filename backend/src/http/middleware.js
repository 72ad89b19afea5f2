import { cors } from 'hono/cors';
import { routePath } from 'hono/route';

const SECURITY_HEADERS = Object.entries({
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
});
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Middleware that sets the default headers of every reply. A route's own header overrides one. */
export function setSecurityHeaders(context, next) {
  // Set on Node's response, which avoids building a web Headers object for each request.
  for (const [name, value] of SECURITY_HEADERS) context.env.outgoing.setHeader(name, value);
  return next();
}

/** Returns the middleware that lets browsers on `origins` call the API. Phones send no Origin. */
export function createCorsMiddleware(origins) {
  const applyCors = cors({
    origin: origins.includes('*') ? '*' : origins,
    allowMethods: ['GET', 'POST', 'PATCH', 'DELETE'],
    allowHeaders: ['Authorization', 'Content-Type'],
    exposeHeaders: ['Content-Disposition', 'Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  return (context, next) => (context.req.header('origin') ? applyCors(context, next) : next());
}

/** Returns the middleware that logs each request by route pattern, never by its URL. */
export const createRequestLogger = (logger) => async (context, next) => {
  const startMs = performance.now();
  await next();
  logger.info(
    {
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startMs),
    },
    'request completed',
  );
};
