// SQLSTATE classes 08 (connection), 40 (rollback), 53 (resources) and 57 (shutdown), and the
// system errors of a socket.
const TRANSIENT_CODE_PATTERN =
  /^((08|40|53|57)\w{3}|ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg raises these errors without a code.
const TRANSIENT_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

// Drizzle wraps the driver's error.
const getDriverError = (error) => error.cause ?? error;

/** Returns whether `error` is a database failure that a later retry can get past. */
export function isTransientDatabaseError(error) {
  const { code, message } = getDriverError(error);
  return TRANSIENT_CODE_PATTERN.test(code) || TRANSIENT_MESSAGE_PATTERN.test(message);
}

/** Returns whether `error` is a violation of a unique constraint. */
export const isUniqueViolation = (error) => getDriverError(error).code === '23505';
