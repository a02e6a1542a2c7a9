import { z } from 'zod/v3';

import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { ingredientIdSchema } from '../catalog/ingredientSchema';
import { addDays, getWeekStart } from '../dates';
import { dateKeySchema } from '../validation';
import { mergeShoppingTick } from './ticks';

const MAX_QUANTITY = 1_000_000;

export const tickShoppingItem = defineAction({
  type: 'tickShoppingItem',
  fields: {
    weekStart: dateKeySchema,
    productId: ingredientIdSchema,
    quantity: z.number().min(0).max(MAX_QUANTITY),
    /** Defaults to the action's date. */
    purchaseDate: dateKeySchema.optional(),
  },
  handleAction(member, { weekStart, productId, quantity, purchaseDate }, { today, stamp }) {
    refuseUnless(weekStart === getWeekStart(weekStart), 'invalidAction');
    // A tick in a later week would evict this week's ticks.
    refuseUnless(weekStart <= addDays(today, 7), 'futureDate');
    const tick = { weekStart, productId, quantity, date: purchaseDate ?? today, stamp };
    const shoppingTicks = mergeShoppingTick(member.summary.shoppingTicks, tick);
    return { ...member, summary: { ...member.summary, shoppingTicks } };
  },
});
