import { expect, test } from 'vitest';
import { formatLinkCode, isValidLinkCode } from './linkCodes.js';

test.each(['ABCD2345', ' abcd-2345 ', 'ａｂｃｄー２３４５', formatLinkCode('ZZZZ9999')])(
  '%j is a link code',
  (text) => expect(isValidLinkCode(text)).toBe(true),
);

test.each(['', 'ABCD234', 'ABCD23456', 'ABCD2340', 'ABCD234O', 'ABCD2341', 'ABCD234I'])(
  '%j is not a link code',
  (text) => expect(isValidLinkCode(text)).toBe(false),
);
