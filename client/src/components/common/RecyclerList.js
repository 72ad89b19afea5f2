import { NavigationContext } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import { Freeze } from 'react-freeze';
import { Platform, ScrollView, View } from 'react-native';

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

// A scroll event that arrives after the list has collapsed reports offset 0, although the view
// keeps its offset. FlashList would then render rows that are out of sight.
function renderScrollView({ onScroll, ...scrollProps }) {
  function handleScroll(event) {
    if (event.nativeEvent.layoutMeasurement.height > 0) onScroll(event);
  }
  return <ScrollView {...scrollProps} onScroll={handleScroll} />;
}

// In a browser a covered screen has `display: none`. FlashList would measure its rows as empty,
// render and page through all of them, and lose its scroll offset. A sheet has no `navigation`.
function useIsScreenCollapsed() {
  const screenNavigation = useContext(NavigationContext);
  // A hidden tab keeps its layout, so only the stack screen that holds the tabs counts.
  const navigation = screenNavigation?.getParent() ?? screenNavigation;
  const subscribeToFocus = useCallback(
    (listener) => {
      const unsubscribers = ['focus', 'blur'].map((type) =>
        navigation?.addListener(type, listener),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribeToFocus,
    () => Platform.OS === 'web' && navigation?.isFocused() === false,
  );
}

/** A FlashList whose `data` may shrink, and whose screen may be covered, at any time. */
export function RecyclerList({ ref, ...listProps }) {
  const listRef = useRef(null);
  const isCollapsed = useIsScreenCollapsed();
  useImperativeHandle(ref, () => listRef.current);
  return (
    <ListRefContext value={listRef}>
      <Freeze freeze={isCollapsed}>
        <FlashList
          ref={listRef}
          CellRendererComponent={Cell}
          renderScrollComponent={renderScrollView}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          {...listProps}
        />
      </Freeze>
    </ListRefContext>
  );
}
