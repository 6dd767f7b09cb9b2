import { i18n } from '@/i18n';

const countFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });

/** "12,480". */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** "N, NE and E". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) {
    return items.join('');
  }
  return i18n.t('list', { leading: items.slice(0, -1).join(', '), last: items[items.length - 1] });
}

/** "Anchorage · Greece". Parts that are null, undefined, false or empty are omitted. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "840 kB", "2.4 MB" or "1.2 GB", in the decimal units that phones use for storage. */
export function formatByteSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1000) {
    return `${kilobytes} kB`;
  }
  const megabytes = Number((byteCount / 1e6).toFixed(byteCount < 1e7 ? 1 : 0));
  return megabytes < 1000 ? `${megabytes} MB` : `${Number((byteCount / 1e9).toFixed(1))} GB`;
}
