import { useTranslation } from '../../hooks/useTranslation.js';
import { FieldFrame } from '../common/FieldFrame.js';
import { SegmentedControl } from '../common/SegmentedControl.js';

const OPTIONS = [
  { value: 'comma', label: '62,5' },
  { value: 'point', label: '62.5' },
];

/** Chooses the decimal separator of the exported CSV files: `comma` or `point`. */
export function DecimalSeparatorField({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('account.export.numbers');
  return (
    <FieldFrame label={label} hint={t('account.export.numbersHint')}>
      <SegmentedControl label={label} options={OPTIONS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
