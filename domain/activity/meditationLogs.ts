import type { DayFacts, MeditationLog } from '../member/types';

function omitRemovedLogs(facts: DayFacts, logs: MeditationLog[]): MeditationLog[] {
  return logs.filter((log) => !facts.removedLogIds.includes(log.id));
}

function listTickLogs(facts: DayFacts): MeditationLog[] {
  return facts.ticks.flatMap((tick) => tick.meditationLog ?? []);
}

export function listPlayedMeditationLogs(facts: DayFacts, meditationId: string): MeditationLog[] {
  return omitRemovedLogs(facts, facts.meditationLogs).filter((log) => log.meditationId === meditationId);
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
  const playedLogs = omitRemovedLogs(facts, facts.meditationLogs);
  const replacedIds = playedLogs.flatMap((log) => listReplacedMeditationLogIds(facts, log.id));
  const tickLogs = omitRemovedLogs(facts, listTickLogs(facts)).filter((log) => !replacedIds.includes(log.id));
  return [...playedLogs, ...tickLogs];
}
