import { formatNumber } from './numbers';

/** Decimal units, as both platforms' storage settings use: "0.4 MB", "182 MB", "12.3 GB". Only 0 bytes reads "0 MB". */
export function formatByteCount(byteCount: number): string {
  const megabytes = byteCount > 0 ? Math.max(0.1, byteCount / 1e6) : 0;
  return megabytes < 999.5
    ? `${formatNumber(megabytes, megabytes < 10 ? 1 : 0, 0)} MB`
    : `${formatNumber(megabytes / 1000, 1, 0)} GB`;
}
