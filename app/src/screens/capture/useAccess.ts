import { useEffect, useState } from 'react';
import { SENSORS } from '../../device/access';
import type { Access, Sensor } from '../../device/access.types';
import { onWake } from '../../device/wake';

// Some browsers will not say without asking.
const isGranted = (sensor: Sensor) => SENSORS[sensor].isGranted().catch(() => false);

async function obtain(sensor: Sensor): Promise<Access> {
  return (await isGranted(sensor)) ? 'granted' : SENSORS[sensor].ask().catch(() => 'missing');
}

/** Asks as the screen opens, and notices access that was given in settings. Null until answered. */
export function useAccess(sensor: Sensor) {
  const [access, setAccess] = useState<Access | null>(null);

  useEffect(() => {
    void obtain(sensor).then(setAccess);
    return onWake(() => void isGranted(sensor).then((granted) => granted && setAccess('granted')));
  }, [sensor]);

  return { access, askAgain: () => obtain(sensor).then(setAccess) };
}
