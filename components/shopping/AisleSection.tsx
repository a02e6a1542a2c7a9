import { Text } from '@/components/ui/display/Text';
import { ListGroup } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import type { DateKey } from '@/domain/dates';
import type { ShoppingAisle } from '@/domain/shopping/shoppingList';
import { t } from '@/locales';

import { ShoppingRow } from './ShoppingRow';

export function AisleSection({ aisle, items, weekStart }: ShoppingAisle & { weekStart: DateKey }) {
  return (
    <Section title={t(`shopping.aisles.${aisle}`)}>
      {aisle === 'storeCupboard' && (
        <Text variant="small" color="muted">
          {t('shopping.storeCupboardNote')}
        </Text>
      )}
      <ListGroup>
        {items.map((item) => (
          <ShoppingRow key={item.product.id} weekStart={weekStart} item={item} />
        ))}
      </ListGroup>
      {items.some(({ freezing }) => freezing) && (
        <Text variant="small" color="muted">
          {t('shopping.freezeNote')}
        </Text>
      )}
    </Section>
  );
}
