import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';

import { IconSquare } from '@/components/ui/display/Icon';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import type { DateKey } from '@/domain/dates';
import { t } from '@/locales';

/** Opens the shopping list for the week of `date`. */
export function ShoppingListLink({ date }: { date: DateKey }) {
  return (
    <ListGroup>
      <ListRow
        leading={<IconSquare icon={ShoppingBasket} accent="done" />}
        title={t('shopping.title')}
        onPress={() => router.push({ pathname: '/shopping-list', params: { date } })}
      />
    </ListGroup>
  );
}
