import type { WatchRecord } from '../activity/types';
import { SECOND_MS } from '../dates';

type RecordTimes = Pick<WatchRecord, 'startedAt' | 'endedAt' | 'pausedSeconds'>;

export function getPausedMs({ pausedSeconds = 0 }: RecordTimes): number {
  return pausedSeconds * SECOND_MS;
}

export function getActiveMs(record: RecordTimes): number {
  return record.endedAt - record.startedAt - getPausedMs(record);
}
