/** Runs `work` after `delayMs`, once nothing else is being drawn. Returns a function that calls it off. */
export function whenIdle(delayMs: number, work: () => unknown): () => void {
  let request: number | undefined;
  const timer = setTimeout(() => (request = requestIdleCallback(work)), delayMs);
  return () => {
    clearTimeout(timer);
    if (request !== undefined) cancelIdleCallback(request);
  };
}
