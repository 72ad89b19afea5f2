import { parseGoalValues } from '@tsugimeshi/core';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useToday } from './useRuntime.js';
import { useTranslation } from './useTranslation.js';

/**
 * Returns the react-hook-form object that the goal field groups take as `form`, plus its current
 * `values`, their `parsed` result (see `parseGoalValues`) and `isMasked(name)`.
 * @param {object} options.defaultValues From `createGoalValues`.
 * @param {object} [options.saved] The profile and the current `weightKg`.
 * @param {string[]} [options.validatedNames] The values that a submit checks; by default, all.
 */
export function useGoalForm({ defaultValues, saved, validatedNames }) {
  const { t } = useTranslation();
  const today = useToday();
  const describeError = (error) => t(`goal.error.${error.code}`, error);

  function resolveValues(values) {
    const errors = Object.entries(parseGoalValues(values, { today, saved }).errors)
      .filter(([name]) => validatedNames?.includes(name) ?? true)
      .map(([name, error]) => [name, { type: error.code, message: describeError(error) }]);
    return { values: errors.length > 0 ? {} : values, errors: Object.fromEntries(errors) };
  }

  const form = useForm({ defaultValues, resolver: resolveValues });
  const values = useWatch({ control: form.control });
  const { trigger } = form;
  const { isSubmitted } = form.formState;

  // The rules span fields, whereas react-hook-form revalidates only the edited one.
  useEffect(() => {
    if (isSubmitted) trigger();
  }, [values, isSubmitted, trigger]);

  return {
    ...form,
    values,
    describeError,
    parsed: parseGoalValues(values, { today, saved }),
    isMasked: (name) => Boolean(saved?.hideWeight && saved[`${name}Kg`]),
  };
}
