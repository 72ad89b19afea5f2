/** Returns the status of a reply, followed by its error code if it has one. */
export const formatOutcome = ({ status, body }) =>
  body.error ? `${status} ${body.error.code}` : `${status}`;
