import { readFileSync } from 'node:fs';
import { composeSignInMail } from '../../../backend/src/services/mail/composeSignInMail.js';
import { MESSAGES } from '../../../client/src/i18n/messages/index.js';

/** `{language: message}` by full key. A message is a string or the plural forms `{one, other}`. */
export const MESSAGES_BY_KEY = new Map(
  Object.entries(MESSAGES).flatMap(([namespace, entries]) =>
    Object.entries(entries).map(([key, entry]) => [`${namespace}.${key}`, entry]),
  ),
);

/** Returns `{key, text}` for each message of the app in `language`, one for each plural form. */
export const listMessageTexts = (language) =>
  [...MESSAGES_BY_KEY].flatMap(([key, { [language]: message = '' }]) =>
    (typeof message === 'string' ? [message] : Object.values(message)).map((text) => ({
      key,
      text,
    })),
  );

/** Returns the result of `listMessageTexts` with the permission prompts and the sign-in mail. */
function listUserTexts(language) {
  const promptsUrl = new URL(`../../../client/locales/${language}.json`, import.meta.url);
  const { ios: prompts } = JSON.parse(readFileSync(promptsUrl, 'utf8'));
  const mail = composeSignInMail({ code: '123456', language, lifetimeMinutes: 10 });
  const otherTexts = { ...prompts, 'mail.subject': mail.subject, 'mail.text': mail.text };
  return [
    ...listMessageTexts(language),
    ...Object.entries(otherTexts).map(([key, text]) => ({ key, text })),
  ];
}

/** Returns the entries of `listUserTexts(language)` that match `pattern` outside placeholders. */
export const findUserTexts = (language, pattern) =>
  listUserTexts(language).filter(({ text }) => pattern.test(text.replace(/%\{\w+\}/g, '0')));
