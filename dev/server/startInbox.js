import { EventEmitter, once } from 'node:events';
import { normalizeEmail } from '@tsugimeshi/core';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAX_MESSAGE_COUNT = 1000;

/** Returns the six-digit code in a sign-in mail, or undefined. */
export const extractSignInCode = (message) => message?.text.match(/\b\d{6}\b/)?.[0];

/** Starts an SMTP server on a free loopback port that keeps its mail in memory. */
export async function startInbox() {
  const events = new EventEmitter();
  let messages = [];

  async function storeMessage(stream, { envelope }) {
    const { subject, text } = await simpleParser(stream);
    const message = { to: envelope.rcptTo[0].address, subject, text };
    messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
    events.emit('message', message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) =>
      storeMessage(stream, session).then(() => callback(), callback),
  });
  // A sender that is killed resets its connection, which must not end this process.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const listMessages = (to) =>
    to ? messages.filter((message) => message.to === normalizeEmail(to)) : messages;

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    /** Returns `{to, subject, text}` of the mail to `to`, or of all mail, newest first. */
    listMessages,
    findLatestCode: (to) => extractSignInCode(listMessages(to)[0]),
    clearMessages() {
      messages = [];
    },
    addMessageListener: (handleMessage) => events.on('message', handleMessage),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
