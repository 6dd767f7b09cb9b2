export type InactivityTimeout = {
  /** Aborts after `timeoutMs` without a call to `restart`, or when `callerSignal` aborts. */
  signal: AbortSignal;
  restart(): void;
  stop(): void;
};

export function startInactivityTimeout(
  timeoutMs: number,
  callerSignal?: AbortSignal | null,
): InactivityTimeout {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  if (callerSignal?.aborted) abort();
  callerSignal?.addEventListener('abort', abort);

  return {
    signal: controller.signal,
    restart() {
      clearTimeout(timer);
      timer = setTimeout(abort, timeoutMs);
    },
    stop() {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', abort);
    },
  };
}
