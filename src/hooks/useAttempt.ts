import { useEffect, useEffectEvent, useState } from 'react';

import { toFault, type Fault } from '@/models/fault';

interface Outcome<Result> {
  result?: Result;
  fault?: Fault;
}

/**
 * Runs the job when the caller mounts, and aborts it when the caller goes. While it runs there is
 * neither result nor fault. `onDeclined` is for a job that the diver ends from elsewhere, by
 * declining a PIN.
 */
export function useAttempt<Result>(
  job: (signal: AbortSignal) => Promise<Result>,
  onDeclined?: () => void,
): Outcome<Result> & { again(): void } {
  const [outcome, setOutcome] = useState<Outcome<Result>>({});
  const [round, setRound] = useState(0);
  const run = useEffectEvent(job);
  const end = useEffectEvent((ended: Outcome<Result>) =>
    onDeclined && ended.fault?.kind === 'cancelled' ? onDeclined() : setOutcome(ended),
  );

  useEffect(() => {
    const leaving = new AbortController();
    void run(leaving.signal)
      .then(
        (result) => ({ result }),
        (error: unknown) => ({ fault: toFault(error) }),
      )
      .then((ended) => leaving.signal.aborted || end(ended));
    return () => leaving.abort();
  }, [round]);

  function again(): void {
    setOutcome({});
    setRound((last) => last + 1);
  }

  return { ...outcome, again };
}
