import { useTranslation } from '../../hooks/useTranslation.js';
import { Chip } from '../common/Chip.js';
import { Row } from '../common/Row.js';
import { SectionHeader } from '../common/SectionHeader.js';

/** The removed `entries` of a result. Pressing one passes it to `onRestore`. */
export function RemovedEntries({ entries, onRestore }) {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('aiResult.removed')} />
      <Row isWrapping>
        {entries.map((entry) => (
          <Chip
            key={entry.key}
            role="button"
            icon="add"
            label={entry.item.name}
            aria-label={t('aiResult.restoreNamed', { name: entry.item.name })}
            onPress={() => onRestore(entry)}
          />
        ))}
      </Row>
    </>
  );
}
