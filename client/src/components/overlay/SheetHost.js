import { useStore } from 'zustand';
import { useOverlay } from '../../hooks/useRuntime.js';
import { Sheet } from './Sheet.js';

/** Draws the stack of open sheets. Mounted once, at the root. */
export function SheetHost() {
  const sheets = useStore(useOverlay().store, (state) => state.sheets);
  const topSheet = sheets.filter((sheet) => !sheet.isClosing).at(-1);
  return sheets.map((sheet) => <Sheet key={sheet.id} sheet={sheet} isTop={sheet === topSheet} />);
}
