import { createSetFormSchema } from './setForm';

function parseForm(texts, options) {
  const schema = createSetFormSchema({
    initialSet: { amount: 10, weightKg: 20 },
    measure: 'reps',
    loadKind: 'barbell',
    units: 'metric',
    ownedWeightsKg: [],
    ...options,
  });
  return schema.safeParse({ amount: '10', weightKg: '20', ...texts });
}

it.each([
  ['22,5', 'metric', 22.5],
  [' 22.5 KG ', 'imperial', 22.5],
  ['25', 'imperial', 11.34],
  ['25 lbs', 'metric', 11.34],
  ['٢٥', 'metric', 25],
  ['0', 'metric', 0],
  ['32 1/2', 'metric', 32.5],
  ['1¼kg', 'imperial', 1.25],
  ['25#', 'metric', 11.34],
])('reads the weight "%s" in %s units as %d kg', (weightKg, units, expected) => {
  expect(parseForm({ weightKg }, { units }).data.weightKg).toBe(expected);
});

it('keeps a weight that was entered in kg while its text in lb is unchanged', () => {
  expect(parseForm({ weightKg: '44.1' }, { units: 'imperial' }).data.weightKg).toBe(20);
});

it('parses the text in kg of an owned 25 lb weight as that weight', () => {
  expect(parseForm({ weightKg: '11.3' }, { ownedWeightsKg: [11.34] }).data.weightKg).toBe(11.34);
});

it('keeps the weight of a bodyweight set null', () => {
  const { data } = parseForm(
    { amount: '12 reps', weightKg: '' },
    { initialSet: { amount: 10, weightKg: null } },
  );
  expect(data).toEqual({ amount: 12, weightKg: null });
});

it.each([
  [{ amount: '' }, {}, 'repsInvalid'],
  [{ amount: '8.5' }, {}, 'repsInvalid'],
  [{ amount: '8 kg' }, {}, 'repsInvalid'],
  [{ amount: '0' }, {}, 'repsRange'],
  [{ amount: '101' }, {}, 'repsRange'],
  [{ amount: '601' }, { measure: 'seconds' }, 'secondsRange'],
  [{ weightKg: '' }, {}, 'setWeightInvalid'],
  [{ weightKg: '-5' }, {}, 'setWeightInvalid'],
  [{ weightKg: '2x10' }, {}, 'setWeightInvalid'],
  [{ weightKg: '20/40' }, {}, 'setWeightInvalid'],
  [{ weightKg: '22.68' }, {}, 'setWeightPrecision'],
  [{ weightKg: '1,100 lb' }, {}, 'thousandsSeparator'],
  [{ weightKg: '501' }, {}, 'setWeightRange'],
  [{ weightKg: '125' }, { loadKind: 'dumbbell' }, 'handheldWeightRange'],
])('rejects %j with options %j as %s', (texts, options, message) => {
  expect(parseForm(texts, options).error.issues[0].message).toBe(message);
});
