import { clsx } from 'clsx';
import isEqual from 'fast-deep-equal/es6';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { memo } from 'react';
import { View } from 'react-native';

import { formatIngredientName } from '@/components/nutrition/amountText';
import { Pressable } from '@/components/ui/controls/Pressable';
import { CheckMark } from '@/components/ui/display/CheckMark';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import type { DateKey } from '@/domain/dates';
import type { ShoppingItem } from '@/domain/shopping/shoppingList';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { formatAmountToBuy, formatFreezing, formatPackSize } from './shoppingText';

interface ShoppingRowProps {
  weekStart: DateKey;
  item: ShoppingItem;
}

/** Props are compared deeply, since each tick rebuilds every item of the list. */
export const ShoppingRow = memo(function ShoppingRow({ weekStart, item }: ShoppingRowProps) {
  const dispatch = useMember((state) => state.dispatch);
  const units = useMember((state) => state.profile.units);
  const name = formatIngredientName(item.name);
  const amount = formatAmountToBuy(item);
  const packSize = formatPackSize(item, units);
  const freezing = formatFreezing(item);
  const shortfallNote = item.shortfall && t('shopping.shortfallNote');

  function toggleTick(): void {
    const quantity = item.isTicked ? 0 : item.quantity;
    void dispatch({
      type: 'tickShoppingItem',
      weekStart,
      productId: item.product.id,
      quantity,
      purchaseDate: item.purchaseDate,
    });
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={item.isTicked}
      aria-label={[name, amount, packSize, shortfallNote, freezing].filter(Boolean).join(', ')}
      onPress={toggleTick}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      <CheckMark isChecked={item.isTicked} accent="done" size={24} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-3">
          <Text
            color={item.isTicked ? 'muted' : 'text'}
            className={clsx('flex-1', item.isTicked && 'line-through')}
          >
            {name}
          </Text>
          <View className="max-w-[50%] items-end">
            <Text variant="strong" color={item.isTicked ? 'muted' : 'text'} className="text-right">
              {amount}
            </Text>
            {packSize ? (
              <Text variant="caption" color="muted">
                {packSize}
              </Text>
            ) : null}
          </View>
        </View>
        {shortfallNote ? <Tag accent="streak" label={shortfallNote} /> : null}
        {freezing ? <Tag accent="calm" icon={Snowflake} label={freezing} /> : null}
      </View>
    </Pressable>
  );
}, isEqual);
