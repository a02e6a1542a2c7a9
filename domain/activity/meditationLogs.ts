import { compareStrings } from '../collections';
import type { MeditationLog } from './types';
import type { DayFacts } from '../member/types';

/** Those of `logs` that are not removed, earliest first. */
function listKeptLogs(facts: DayFacts, logs: MeditationLog[]): MeditationLog[] {
  return logs
    .filter((log) => !facts.removedLogIds.includes(log.id))
    .sort((first, second) => first.completedAt - second.completedAt || compareStrings(first.id, second.id));
}

function listTickLogs(facts: DayFacts): MeditationLog[] {
  return facts.ticks.flatMap((tick) => tick.meditationLog ?? []);
}

export function listPlayedMeditationLogs(facts: DayFacts, meditationId: string): MeditationLog[] {
  return listKeptLogs(facts, facts.meditationLogs).filter((log) => log.meditationId === meditationId);
}

/** The meditation that she ticked or played as the day's scheduled one, which no replan replaces. */
export function findScheduledMeditationId(facts: DayFacts): string | undefined {
  const [tickLog] = listKeptLogs(facts, listTickLogs(facts));
  return (tickLog ?? listKeptLogs(facts, facts.meditationLogs).find((log) => log.isScheduled))?.meditationId;
}

/** The ids of the ticks' logs that the played log `logId` replaces. */
export function listReplacedMeditationLogIds(facts: DayFacts, logId: string): string[] {
  const playedLog = facts.meditationLogs.find((log) => log.id === logId);
  return listTickLogs(facts)
    .filter((log) => log.isReplaceable && log.meditationId === playedLog?.meditationId)
    .map((log) => log.id);
}

/** The day's meditation logs after removals and replacements. */
export function computeMeditationLogs(facts: DayFacts): MeditationLog[] {
  const playedLogs = listKeptLogs(facts, facts.meditationLogs);
  const replacedIds = playedLogs.flatMap((log) => listReplacedMeditationLogIds(facts, log.id));
  const tickLogs = listKeptLogs(facts, listTickLogs(facts)).filter((log) => !replacedIds.includes(log.id));
  return [...playedLogs, ...tickLogs];
}
