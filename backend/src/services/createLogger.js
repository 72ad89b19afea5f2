import pino from 'pino';

// Buffered, so that a busy server makes one write for many requests.
const DESTINATION_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 100 };

/**
 * Reduces `error` to what cannot hold user data. Messages are dropped because Drizzle's quote the
 * query parameters, PostgreSQL's the row and an SMTP server's the recipient. The engine's own
 * TypeError and ReferenceError messages name only identifiers.
 */
function serializeError(error) {
  if (!(error instanceof Error)) return undefined;
  const { code, constraint, responseCode, message, stack = '', cause } = error;
  const isEngineError = (error instanceof TypeError || error instanceof ReferenceError) && !code;
  return {
    type: error.constructor.name,
    code,
    constraint,
    responseCode,
    message: isEngineError ? message : undefined,
    frames: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm),
    cause: serializeError(cause),
  };
}

/**
 * Returns a pino logger that writes JSON lines to `destination` (default: standard output).
 * Log a failure as `logger.error({ error }, 'what failed')`.
 */
export const createLogger = ({ logLevel }, destination = pino.destination(DESTINATION_OPTIONS)) =>
  pino({ level: logLevel, errorKey: 'error', serializers: { error: serializeError } }, destination);
