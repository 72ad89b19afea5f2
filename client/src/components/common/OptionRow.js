import { useOverlay } from '../../hooks/useRuntime.js';
import { OptionSheet } from '../overlay/OptionSheet.js';
import { ListRow } from './ListRow.js';

/** A row that shows the chosen one of `options` and opens an `OptionSheet` to change it. */
export function OptionRow({ icon, accent, ...sheetProps }) {
  const { openSheet } = useOverlay();
  const { title, options, value } = sheetProps;
  return (
    <ListRow
      icon={icon}
      accent={accent}
      title={title}
      subtitle={options.find((option) => option.value === value)?.title}
      onPress={() => openSheet(OptionSheet, sheetProps)}
    />
  );
}
