import dayjs from 'dayjs';

/** `7 Jan 2027`, in local time. */
export function formatDate(time: string | Date): string {
  return dayjs(time).format('D MMM YYYY');
}

/** `14:05`, in local time. */
export function formatTime(time: string | Date): string {
  return dayjs(time).format('HH:mm');
}

/** `7 Jan 2027, 14:05`, in local time. */
export function formatDateTime(time: string | Date): string {
  return `${formatDate(time)}, ${formatTime(time)}`;
}

/** `Today`, `Yesterday` or the date. */
export function formatRelativeDate(time: string, now: Date): string {
  const day = dayjs(time);
  if (day.isSame(now, 'day')) return 'Today';
  if (day.add(1, 'day').isSame(now, 'day')) return 'Yesterday';
  return formatDate(time);
}

/** True when both times are given and fall on the same local day. */
export function isSameDay(time: string, otherTime: string | undefined): boolean {
  return otherTime !== undefined && dayjs(time).isSame(otherTime, 'day');
}
