import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// FlashList 2.0 to 2.3 throws "index out of bounds" when a layout event reaches the handler of a row
// that shorter data has removed. This cell sends each event to its current handler, if any.
function ListCell({ ref, style, onLayout, children }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}

/**
 * A `FlashList` whose `data` may shrink. `data` must not come from `useDeferredValue` or a
 * transition: FlashList drops layouts while it renders, and throws on an event before the commit.
 */
export function RecyclingList(props) {
  return <FlashList CellRendererComponent={ListCell} {...props} />;
}
