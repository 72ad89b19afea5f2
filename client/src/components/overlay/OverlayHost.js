import { useStore } from 'zustand';
import { useOverlay } from '../../hooks/useRuntime.js';
import { Fill } from '../common/Fill.js';
import { SidePanel } from '../navigation/SidePanel.js';
import { SheetHost } from './SheetHost.js';
import { Toast } from './Toast.js';

const selectIsCovered = ({ isSidePanelOpen, sheets }) =>
  isSidePanelOpen || sheets.some((sheet) => !sheet.isClosing);

/** Draws the side panel, sheets and toast above `children`, which are inert while covered. */
export function OverlayHost({ children }) {
  const { store } = useOverlay();
  const isCovered = useStore(store, selectIsCovered);
  const isSidePanelOpen = useStore(store, (state) => state.isSidePanelOpen);
  return (
    <Fill>
      <Fill aria-hidden={isCovered} inert={isCovered} collapsable={false}>
        {children}
      </Fill>
      {isSidePanelOpen && <SidePanel />}
      <SheetHost />
      <Toast />
    </Fill>
  );
}
