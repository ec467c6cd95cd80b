import { explainError } from '@tillnote/core/refusal';
import { useRef, useState } from 'react';
import { failedWith } from '../backend/client';
import { toast } from '../components/overlays/toast';

/**
 * Work that a press starts. Presses while it runs are ignored, and a failure is always shown:
 * as a toast, or with `inline` by the screen, from `error`.
 */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  { inline = false } = {},
) {
  // State alone would let through a second tap that lands before the next render.
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function report(failure: unknown) {
    if (failedWith(failure, 'cancelled')) return;
    if (inline) setError(explainError(failure));
    else toast(explainError(failure), { failed: true });
  }

  function run(...args: Args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setError(null);
    void work(...args)
      .catch(report)
      .finally(() => {
        isRunning.current = false;
        setBusy(false);
      });
  }

  return { run, busy, error, clearError: () => setError(null) };
}
