export interface Quantity<Entry> {
  getValue: (entry: Entry) => number;
  /** How an amount without a comparison reads: a "10 minute" workout is exact, a "30 minute" meal a maximum. */
  defaultComparison: 'exact' | 'maximum';
}

export interface Quantities<Entry> {
  minutes: Quantity<Entry>;
  kcal?: Quantity<Entry>;
}

const NUMBER_WORDS: Record<string, number> = {
  five: 5,
  ten: 10,
  fifteen: 15,
  'twenty five': 25,
  twenty: 20,
  'thirty five': 35,
  thirty: 30,
  'forty five': 45,
  forty: 40,
  fifty: 50,
  sixty: 60,
};

const AMOUNT = `(\\d+|${Object.keys(NUMBER_WORDS).join('|')})`;
// Both units also match when partly typed.
const MINUTES_UNIT = 'm|mi|mins?|min[ut][a-z]*';
const KCAL_UNIT = 'k?cals?|calo[a-z]*';
const UNIT = `(?: (?:${MINUTES_UNIT}|${KCAL_UNIT}))`;

const createPattern = (source: string) => new RegExp(`\\b(?:${source})\\b`);

const KCAL_PATTERN = createPattern(KCAL_UNIT);

/** In order of precedence. */
const COMPARISON_PATTERNS = [
  ['maximum', createPattern(`(?:under|below|within|up to|max|less than|no more than) ${AMOUNT}${UNIT}?`)],
  ['maximum', createPattern(`${AMOUNT}${UNIT}? (?:or less|or under|and under|max)`)],
  ['above', createPattern(`(?:over|more than|longer than) ${AMOUNT}${UNIT}`)],
  ['minimum', createPattern(`at least ${AMOUNT}${UNIT}?`)],
  ['minimum', createPattern(`${AMOUNT}${UNIT} (?:or more|or longer|plus)`)],
  ['between', createPattern(`(?:between )?(\\d+) (?:to |and |or )?(\\d+)${UNIT}`)],
  ['default', createPattern(`${AMOUNT}${UNIT}`)],
] as const;

const COMPARATORS = {
  exact: (value: number, amount: number) => value === amount,
  maximum: (value: number, amount: number) => value <= amount,
  minimum: (value: number, amount: number) => value >= amount,
  above: (value: number, amount: number) => value > amount,
  between: (value: number, amount: number, upperAmount: number) => value >= amount && value <= upperAmount,
};

function convertHoursToMinutes(text: string): string {
  return text
    .replace(/\bhalf (?:an )?hour\b/, '30 minutes')
    .replace(/\b(?:(\d+) |an |one )?(?:hours?|hrs?)\b/, (_, hours = '1') => `${Number(hours) * 60} minutes`);
}

function parseAmount(amount = ''): number {
  return NUMBER_WORDS[amount] ?? Number(amount);
}

/** Turns each amount in a query's `words`, such as "10 min" or "under 400 calories", into a predicate. */
export function extractQuantities<Entry>(words: string[], quantities: Quantities<Entry>) {
  const predicates: ((entry: Entry) => boolean)[] = [];
  let text = convertHoursToMinutes(words.join(' '));
  for (const [comparison, pattern] of COMPARISON_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const quantity = KCAL_PATTERN.test(match[0]) ? quantities.kcal : quantities.minutes;
    if (!quantity) continue;

    const compareValue = COMPARATORS[comparison === 'default' ? quantity.defaultComparison : comparison];
    const amount = parseAmount(match[1]);
    const upperAmount = parseAmount(match[2]);
    predicates.push((entry) => compareValue(quantity.getValue(entry), amount, upperAmount));
    text = text.replace(pattern, '');
  }
  return { predicates, otherWords: text.split(' ').filter(Boolean) };
}
