import { putRecord } from '../records/changes.js';
import { deriveUuid } from '../records/recordIds.js';
import { foldText, sanitizeText } from '../text/foldText.js';

/** Splits typed `text` into terms at commas, since "shrimp, egg" as one term would match nothing. */
export const splitAvoidTerms = (text) =>
  text
    .split(/[,，、､;；\n]/)
    .map(sanitizeText)
    .filter(Boolean);

/** Returns the mutation that stores an avoid term. One term has one id on every device. */
export const putAvoidTerm = (text) =>
  putRecord('avoidTerm', { id: deriveUuid(`avoidTerm:${foldText(text)}`), text });
