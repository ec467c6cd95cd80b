import { useState } from 'react';

/**
 * A chart that is tapped keeps that part selected and dims the rest. Here a tap opens entries
 * instead, so `key` then starts the chart afresh.
 */
export function useChartTap<Tap>(onTap: (tap: Tap) => void) {
  const [key, setKey] = useState(0);
  function onSelect(tap: Tap) {
    setKey(key + 1);
    onTap(tap);
  }
  return { key, interaction: { onSelect } };
}
