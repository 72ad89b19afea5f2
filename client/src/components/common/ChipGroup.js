import { Chip } from './Chip.js';
import { Row } from './Row.js';

/** A single choice among `options` (`{value, label}`) as wrapping chips; `label` names the group. */
export function ChipGroup({ label, options, value, onChange, ...rowProps }) {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping {...rowProps}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
