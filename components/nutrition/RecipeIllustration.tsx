import Utensils from 'lucide-react-native/icons/utensils';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/display/Icon';
import { useColors } from '@/components/ui/display/Theme';
import type { IllustrationLayer, Recipe } from '@/domain/catalog/schema';

interface RecipeIllustrationProps {
  recipe: Recipe;
  size: number;
  /** Fills the available width, with `size` as its height. */
  isBanner?: boolean;
}

function renderLayer({ path, color, strokeWidth }: IllustrationLayer, index: number) {
  if (strokeWidth === undefined) return <Path key={index} d={path} fill={color} />;
  return (
    <Path
      key={index}
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export const RecipeIllustration = memo(function RecipeIllustration({
  recipe,
  size,
  isBanner,
}: RecipeIllustrationProps) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: isBanner ? '100%' : size,
        height: size,
        borderRadius: Math.min(size / 4, 16),
        backgroundColor: colors.streakTint,
      }}
    >
      {recipe.illustration.length > 0 ? (
        <Svg width={size} height={size} viewBox="-104 -104 208 208">
          {recipe.illustration.map(renderLayer)}
        </Svg>
      ) : (
        <Icon icon={Utensils} color="streak" size={size / 2} />
      )}
    </View>
  );
});
