import { LEVELS, type Level } from './vocabulary';

export function getLevelIndex(level: Level): number {
  return LEVELS.indexOf(level);
}

export function isWithinLevel(content: { level: Level }, maximum: { level: Level }): boolean {
  return getLevelIndex(content.level) <= getLevelIndex(maximum.level);
}
