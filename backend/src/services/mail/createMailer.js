import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';

/** Returns an SMTP mailer. `sendMail({to, subject, text})` rejects after `mailTimeoutMs`. */
export function createMailer({ smtpUrl, mailFrom, mailTimeoutMs }) {
  // These timeouts close the socket of a stalled phase; `pTimeout` bounds the sum of the phases.
  const transport = createTransport(
    {
      url: smtpUrl,
      dnsTimeout: mailTimeoutMs,
      connectionTimeout: mailTimeoutMs,
      greetingTimeout: mailTimeoutMs,
      socketTimeout: mailTimeoutMs,
    },
    { from: mailFrom },
  );
  return {
    sendMail: (message) => pTimeout(transport.sendMail(message), { milliseconds: mailTimeoutMs }),
  };
}
