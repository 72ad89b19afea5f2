import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Chip } from '../common/Chip.js';
import { Notice } from '../common/Notice.js';
import { Row } from '../common/Row.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { EventNoteSheet } from './EventNoteSheet.js';
import { EVENT_PRESETS, findEventPreset } from './eventPresets.js';

/** The quick choices and free text of an `eventNote`. `onChange('')` removes it. */
export function EventSection({ eventNote, onChange }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const selectedPreset = findEventPreset(eventNote, t);

  return (
    <>
      <SectionHeader title={t('ahead.event.title')} />
      {Boolean(eventNote) && !selectedPreset && <Notice icon="people" message={eventNote} />}
      <Row isWrapping>
        {EVENT_PRESETS.map((preset) => (
          <Chip
            key={preset.labelKey}
            role="checkbox"
            icon={`${preset.icon}-outline`}
            label={t(preset.labelKey)}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(preset === selectedPreset ? '' : t(preset.labelKey))}
          />
        ))}
        <Chip
          role="button"
          icon="create-outline"
          label={t(eventNote ? 'ahead.event.edit' : 'ahead.event.write')}
          onPress={() => openSheet(EventNoteSheet, { initialNote: eventNote, onSave: onChange })}
        />
      </Row>
    </>
  );
}
