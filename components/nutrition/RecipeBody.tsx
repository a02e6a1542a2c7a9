import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { TextList } from '@/components/ui/display/TextList';
import { Notice } from '@/components/ui/feedback/Notice';
import { Card } from '@/components/ui/layout/Card';
import { ListGroup } from '@/components/ui/layout/List';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Section } from '@/components/ui/layout/Section';
import type { Recipe } from '@/domain/catalog/schema';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatMinutes, formatQuantity } from '@/locales/format';

import { MacroCard } from './MacroCard';

export function RecipeBody({ recipe }: { recipe: Recipe }) {
  const profile = useMember((state) => state.profile);
  const allergens = recipe.allergens.map((allergen) => t(`terms.allergen.${allergen}`)).join(', ');

  return (
    <>
      <PageIntro title={recipe.title} message={recipe.description} />
      <View className="flex-row flex-wrap gap-2">
        <Tag icon={Clock} label={formatMinutes(recipe.prepMinutes)} />
        <Tag icon={Users} label={t('nutrition.servings', { servings: recipe.servings })} />
        {recipe.diets.map((diet) => (
          <Tag key={diet} accent="done" label={t(`terms.diet.${diet}`)} />
        ))}
      </View>
      {profile.pregnancyStatus === 'pregnant' && !recipe.pregnancySafe && (
        <Notice icon={TriangleAlert} accent="streak" message={t('nutrition.pregnancyWarning')} />
      )}
      <Section title={t('nutrition.perServing')}>
        <MacroCard portions={[{ recipe, servings: 1 }]} />
      </Section>
      <Section title={t('nutrition.ingredients')}>
        <ListGroup>
          {recipe.ingredients.map(({ name, qty, unit }, index) => (
            <View key={index} className="flex-row gap-3 px-4 py-3">
              <Text className="flex-1">{name.charAt(0).toUpperCase() + name.slice(1)}</Text>
              <Text variant="strong" color="muted">
                {`${formatQuantity(qty)} ${unit}`.trim()}
              </Text>
            </View>
          ))}
        </ListGroup>
        <Notice
          icon={Info}
          accent="calm"
          message={allergens ? t('nutrition.allergens', { allergens }) : t('nutrition.noAllergens')}
        />
      </Section>
      <Section title={t('nutrition.method')}>
        <Card className="p-4">
          <TextList isNumbered items={recipe.steps} />
        </Card>
      </Section>
      <Text variant="caption" color="muted">
        {t('nutrition.source')}
      </Text>
    </>
  );
}
