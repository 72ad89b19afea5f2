import { classifyAiFailure } from '@tsugimeshi/core';
import { expect, it } from 'vitest';
import { ERROR_STATUSES } from '../../backend/src/ApiError.js';
import { getTranslator } from '../../client/src/i18n/translator.js';
import { MESSAGES_BY_KEY } from './support/messageTexts.js';

/** These mean a defect in the client's request, which the user cannot correct. */
const PROTOCOL_CODES = [
  'body_too_large',
  'invalid_request',
  'malformed_body',
  'nesting_too_deep',
  'range_too_large',
  'request_id_reused',
  'too_many_changes',
  'unsupported_media_type',
];

/** These reject a queued photo, whose row on the sync sheet has its own messages. */
const UPLOAD_CODES = ['image_too_large', 'invalid_image', 'storage_full'];

const CODES = Object.keys(ERROR_STATUSES);

const { t, describeError } = getTranslator('en');
const describeCode = (code, fallbackKey) =>
  describeError({ code, status: ERROR_STATUSES[code] }, fallbackKey);

it('has a specific message for every server error code that a user can meet', () => {
  const codesWithoutMessage = CODES.filter((code) => describeCode(code) === t('errors.unexpected'));
  expect(codesWithoutMessage.sort()).toEqual([...PROTOCOL_CODES, ...UPLOAD_CODES].sort());
});

it('has a message for every AI refusal and connection failure', () => {
  const refusalCodes = CODES.filter((code) => classifyAiFailure('sentence', code) === 'refusal');
  const codes = [...refusalCodes, 'network', 'timeout', 'server_error'];
  expect(codes.filter((code) => !MESSAGES_BY_KEY.has(`errors.code.${code}`))).toEqual([]);
});

it("reports the phone's storage as the cause of a local error only", () => {
  const storageMessage = t('errors.saveFailed');
  expect(describeError(new Error('disk full'), 'errors.saveFailed')).toBe(storageMessage);
  expect(CODES.map((code) => describeCode(code, 'errors.saveFailed'))).not.toContain(
    storageMessage,
  );
});
