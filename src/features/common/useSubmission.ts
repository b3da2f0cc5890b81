import { useState } from 'react';

import { playHaptic } from '@ui/haptics';

/**
 * The state of a dialog that performs one write. `submit` calls `onClose` after `write` succeeds.
 * After a failure the dialog stays open, so that the user can try again.
 */
export function useSubmission(write: () => Promise<unknown>, onClose: () => void) {
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  function close() {
    setStatus('idle');
    onClose();
  }

  async function submit() {
    setStatus('pending');
    try {
      await write();
      close();
    } catch {
      playHaptic('error');
      setStatus('failed');
    }
  }

  /** Does nothing during the write, so that its failure is never hidden. */
  function cancel() {
    if (status !== 'pending') close();
  }

  return { isPending: status === 'pending', hasFailed: status === 'failed', submit, cancel };
}
