import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

// New rows arrive at the top, and must not be scrolled out of view.
const SCROLL_ANCHORING = { disabled: true };

const ListRefContext = createContext(null);

// A layout event can arrive after the data has shrunk, and FlashList throws on its stale index:
// https://github.com/Shopify/flash-list/issues/2291
function Cell({ index, onLayout, ...viewProps }) {
  const listRef = useContext(ListRefContext);
  function handleLayout(event) {
    if (listRef.current?.getLayout(index)) onLayout(event);
  }
  return <View {...viewProps} onLayout={handleLayout} />;
}

/** A FlashList whose `data` may shrink at any time. */
export function RecyclerList({ ref, ...listProps }) {
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);
  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={Cell}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        {...listProps}
      />
    </ListRefContext>
  );
}
