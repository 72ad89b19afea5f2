import { countCharacters, isInRange, MAX_NAME_LENGTH, sanitizeText } from '@tsugimeshi/core';
import { useTranslation } from './useTranslation.js';

/** Returns form validators. Each returns a translated message, or undefined for valid input. */
export function useValidators() {
  const { t } = useTranslation();

  const validateLength = (text, maxLength) =>
    countCharacters(sanitizeText(text)) > maxLength
      ? t('errors.tooLong', { max: maxLength })
      : undefined;

  return {
    validateLength,
    validateName: (text) =>
      sanitizeText(text) === '' ? t('errors.nameRequired') : validateLength(text, MAX_NAME_LENGTH),
    /** `value` is the result of `parseDecimal` or `parseInteger`. */
    validateRange: (value, range) =>
      isInRange(value, range) ? undefined : t('errors.outOfRange', range),
  };
}
