import type { Catalog } from '@/domain/catalog/catalog';
import type { Move } from '@/domain/catalog/schema';
import { findEasierOption } from '@/domain/player/easierOption';
import type { DayProfile } from '@/domain/schedule/types';
import { t } from '@/locales';

export function describeEasierOption(move: Move, profile: DayProfile, catalog: Catalog): string {
  return findEasierOption(move, profile, catalog)?.text ?? t('body.generalEasierOption');
}
