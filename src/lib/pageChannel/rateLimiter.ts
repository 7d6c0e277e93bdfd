/** Returns a token bucket: a function that is true at most `ratePerSecond` times a second. */
export function createRateLimiter(ratePerSecond: number): () => boolean {
  let tokenCount = ratePerSecond;
  let refilledAt = performance.now();

  return () => {
    const now = performance.now();
    tokenCount = Math.min(ratePerSecond, tokenCount + ((now - refilledAt) * ratePerSecond) / 1000);
    refilledAt = now;
    if (tokenCount < 1) return false;
    tokenCount -= 1;
    return true;
  };
}
