import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's `CellRendererComponent` for a list that can shrink. A browser reports a layout late,
 * to the handler that the cell had before, and FlashList throws if that row is gone by then.
 */
export function ListCell({ onLayout, index, ...props }: ViewProps & { index: number }) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => void (latest.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}
