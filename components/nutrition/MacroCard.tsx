import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Recipe } from '@/domain/catalog/schema';
import { sumBy } from '@/domain/collections';
import { t } from '@/locales';

const MACROS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;

/** The energy and macros of one serving of each of `recipes`, together. */
export function MacroCard({ recipes }: { recipes: Recipe[] }) {
  return (
    <Card className="flex-row flex-wrap justify-around gap-2 p-4">
      {MACROS.map((macro) => {
        const total = Math.round(sumBy(recipes, (recipe) => recipe[macro]));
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
