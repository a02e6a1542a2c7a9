import type { PhotoHistory } from './photoHistory';
import type { ProgressEntry } from './schema';
import type { Stamp } from '../actions/stamp';

/** The latest state of an entry within one year. */
export interface EntryVersion {
  id: string;
  stamp: Stamp;
  /** As its latest save sent it. Null once the entry is removed, or has moved to another year. */
  entry: ProgressEntry | null;
  /** The photos of every save. Absent while only format version 1 actions have written the entry. */
  photoHistory?: PhotoHistory;
}

/** Stored at `members/{userId}/progress/{year}`, so that years of entries take a few reads. */
export interface ProgressYear {
  year: string;
  versions: EntryVersion[];
  /** The year's set logs, oldest first. They stay encoded until a screen needs them, so a launch does not parse them. */
  encodedSetLogs: string;
}
