import { formatNumber } from '../numbers';

/** `85 KB`, `1.2 MB` or `3 GB`, in the decimal units that iOS and Android show. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${formatNumber(byteCount / 1e9)} GB`;
  if (byteCount >= 1e6) return `${formatNumber(byteCount / 1e6)} MB`;
  return `${formatNumber(Math.ceil(byteCount / 1e3))} KB`;
}
