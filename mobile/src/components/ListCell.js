import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The container of a FlashList row. FlashList throws "index out of bounds" when a layout event
 * arrives for a row that a shorter list has removed, so this drops such events.
 */
export default function ListCell({ index, onLayout, ...props }) {
  const isMounted = useRef(false);
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return <View onLayout={(event) => isMounted.current && onLayout(event)} {...props} />;
}
