import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The container of a FlashList row. FlashList throws "index out of bounds" when a late layout event
 * reaches the handler of an index that a shorter list has removed. This sends each event to the
 * row's current handler, and drops it once the row has unmounted.
 */
export default function ListCell({ index, onLayout, ...props }) {
  const currentHandler = useRef(null);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = null;
    };
  }, [onLayout]);
  return <View onLayout={(event) => currentHandler.current?.(event)} {...props} />;
}
