import { getIngredient } from '@tsugimeshi/catalog';
import { splitAvoidTerms } from '@tsugimeshi/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { Chip } from '../common/Chip.js';
import { FormTextField } from '../common/FormTextField.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/Row.js';

const SUGGESTED_INGREDIENT_IDS = ['shrimp', 'egg', 'pork', 'beef', 'mushrooms', 'cilantro'];

/** Adds typed or suggested terms. `onAdd(texts)` resolves to whether they were saved. */
export function AvoidTermForm({ hasTerm, onAdd }) {
  const { t, language } = useTranslation();
  const { validateName } = useValidators();
  const { control, handleSubmit, reset, clearErrors } = useForm({
    defaultValues: { text: '' },
    reValidateMode: 'onSubmit',
  });
  const isNewTerm = (text) => !hasTerm(text);
  const suggestions = SUGGESTED_INGREDIENT_IDS.map((id) => getIngredient(id, language).name);

  function validateTerms(text) {
    const terms = splitAvoidTerms(text);
    if (terms.length === 0) return validateName('');
    if (!terms.some(isNewTerm)) return t('avoidTerms.duplicate');
    return terms.map(validateName).find(Boolean);
  }

  const handleAdd = handleSubmit(async ({ text }) => {
    if (await onAdd(splitAvoidTerms(text).filter(isNewTerm))) reset();
  });

  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label={t('avoidTerms.field')}
        hint={t('avoidTerms.hint')}
        autoCapitalize="none"
        returnKeyType="done"
        validate={validateTerms}
        onChangeText={() => clearErrors()}
        onSubmitEditing={handleAdd}
        trailing={
          <IconButton
            icon="add-circle"
            size={32}
            color="primary"
            label={t('common.add')}
            onPress={handleAdd}
          />
        }
      />
      <Row isWrapping>
        {suggestions.filter(isNewTerm).map((name) => (
          <Chip
            key={name}
            role="button"
            icon="add"
            label={name}
            aria-label={t('avoidTerms.addNamed', { name })}
            onPress={() => onAdd([name])}
          />
        ))}
      </Row>
    </>
  );
}
