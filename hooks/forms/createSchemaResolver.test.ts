import { z } from 'zod/v3';

import { createSchemaResolver } from './createSchemaResolver';

const schema = z.object({
  name: z.string().trim().min(1, 'required').min(2, 'tooShort'),
  goal: z.object({ target: z.coerce.number().positive('notPositive') }),
});

function resolveValues(changes) {
  const values = { name: 'Water', goal: { target: '8' }, ...changes };
  return createSchemaResolver(schema)(values, undefined, { fields: {}, shouldUseNativeValidation: false });
}

test('valid input resolves to the output of the schema', () => {
  expect(resolveValues({ name: ' Water ' })).toEqual({
    values: { name: 'Water', goal: { target: 8 } },
    errors: {},
  });
});

test('a field with two issues reports the first', () => {
  expect(resolveValues({ name: '' })).toMatchObject({ errors: { name: { message: 'required' } } });
});

test('the error of a nested field is nested at its path', () => {
  expect(resolveValues({ goal: { target: '0' } })).toMatchObject({
    errors: { goal: { target: { message: 'notPositive' } } },
  });
});
