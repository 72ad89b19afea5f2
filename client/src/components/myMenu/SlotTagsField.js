import { SLOTS } from '@tsugimeshi/core';
import { useController } from 'react-hook-form';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Chip } from '../common/Chip.js';
import { FieldFrame } from '../common/FieldFrame.js';
import { Row } from '../common/Row.js';

/** Chooses at least one slot for the field `name` of a react-hook-form `control`. */
export function SlotTagsField({ control, name }) {
  const { t } = useTranslation();
  const validate = (slots) => (slots.length > 0 ? undefined : t('myMenu.form.slotRequired'));
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const handleToggle = (toggledSlot) =>
    field.onChange(SLOTS.filter((slot) => field.value.includes(slot) !== (slot === toggledSlot)));

  return (
    <FieldFrame label={t('myMenu.form.slots')} error={fieldState.error?.message}>
      <Row role="group" aria-label={t('myMenu.form.slots')} isWrapping>
        {SLOTS.map((slot) => (
          <Chip
            key={slot}
            role="checkbox"
            label={t(`common.slot.${slot}`)}
            isSelected={field.value.includes(slot)}
            onPress={() => handleToggle(slot)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
