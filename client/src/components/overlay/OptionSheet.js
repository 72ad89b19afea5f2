import { OptionList } from '../common/OptionList.js';
import { SheetLayout } from './SheetLayout.js';

/** A sheet with one choice among `options` (see `OptionList`). Choosing closes it. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  async function handleChange(chosenValue) {
    if (chosenValue !== value) await onChange(chosenValue);
    onClose();
  }

  return (
    <SheetLayout title={title}>
      <OptionList label={title} options={options} value={value} onChange={handleChange} />
    </SheetLayout>
  );
}
