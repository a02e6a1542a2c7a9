import type { Units } from '@/domain/progress/measures';
import type { SetSuggestion } from '@/domain/progression/types';

export function describeSuggestion(_suggestion: SetSuggestion, _units: Units): string | null {
  return null;
}
