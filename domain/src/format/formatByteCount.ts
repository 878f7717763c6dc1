import { formatNumber } from './numbers';

/** Decimal units, as both platforms' storage settings use: "0.4 MB", "182 MB", "12.3 GB". */
export function formatByteCount(byteCount: number): string {
  const megabytes = byteCount / 1e6;
  return megabytes < 999.5
    ? `${formatNumber(megabytes, megabytes < 10 ? 1 : 0, 0)} MB`
    : `${formatNumber(megabytes / 1000, 1, 0)} GB`;
}
