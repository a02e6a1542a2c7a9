import { View } from 'react-native';

import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import { sumBy } from '@/domain/collections';
import type { Portion } from '@/domain/meals/portions';
import { t } from '@/locales';

const MACROS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;

/** The energy and macros of `portions`, together. */
export function MacroCard({ portions }: { portions: Pick<Portion, 'recipe' | 'servings'>[] }) {
  return (
    <Card className="flex-row flex-wrap justify-around gap-2 p-4">
      {MACROS.map((macro) => {
        const total = Math.round(sumBy(portions, ({ recipe, servings }) => recipe[macro] * servings));
        return (
          <View key={macro} className="items-center">
            <Text variant="subheading">
              {macro === 'kcal' ? total : t('nutrition.grams', { grams: total })}
            </Text>
            <Text variant="caption" color="muted">
              {t(`nutrition.macros.${macro}`)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
