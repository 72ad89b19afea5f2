import { normalizeCode } from '../text/credentials.js';

export const LINK_CODE_LENGTH = 8;

const LINK_CODE_PATTERN = new RegExp(`^[2-9A-HJ-NP-Z]{${LINK_CODE_LENGTH}}$`);
const GROUP_LENGTH = LINK_CODE_LENGTH / 2;

/** Returns whether `text` has the form of a link code after `normalizeCode`: no 0, O, 1 or I. */
export const isValidLinkCode = (text) => LINK_CODE_PATTERN.test(normalizeCode(text));

/** Returns `code` as two groups with a hyphen, for display. */
export const formatLinkCode = (code) =>
  `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
