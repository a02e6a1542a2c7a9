import { messageRequestSchema } from './community/requests';
import { passwordResetSchema } from './credentials';
import { correctionFormSchema } from './input/activityForm';
import { displayNameSchema } from './member/profile';
import { createProgressFormSchema } from './progress/schema';
import { titleSchema } from './validation';

function parseMessage(body, imageId = null) {
  return messageRequestSchema.safeParse({ id: 'message', threadId: 'thread', body, imageId });
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['nameLength', displayNameSchema],
  ['titleLength', titleSchema],
  ['emailInvalid', passwordResetSchema.shape.email],
  ['minutesInvalid', correctionFormSchema.shape.minutes],
  ['weightInvalid', createProgressFormSchema('metric').shape.weightKg],
])('rejects oversized text with %s before normalising it', (messageKey, schema) => {
  const normalize = jest.spyOn(String.prototype, 'normalize');
  const { error } = schema.safeParse(`a${'\u0301\u0323'.repeat(5_000)}`);

  expect(error.issues[0].message).toBe(messageKey);
  expect(normalize).not.toHaveBeenCalled();
});

describe.each([
  ['zero-width joiners', '\u200D\u200C'],
  ['Hangul fillers', '\u3164\u115F'],
  ['blank Braille cells', '\u2800 \u2800'],
  ['soft hyphens', '\u00AD\u00AD'],
  ['direction marks', '\u200E\u2066'],
  ['variation selectors', '\uFE0F\u{E0100}'],
  ['combining marks', '\u0301\u0323'],
  ['control characters', '\u0085\u009F'],
])('text of only %s', (_name, text) => {
  it('is rejected as a name', () => {
    expect(displayNameSchema.safeParse(text).error.issues[0].message).toBe('nameLength');
  });

  it('is rejected as a title', () => {
    expect(titleSchema.safeParse(text).error.issues[0].message).toBe('titleLength');
  });

  it('is rejected as a message', () => {
    expect(parseMessage(text).success).toBe(false);
  });

  it('is cleared from the caption of a photo', () => {
    expect(parseMessage(text, 'photo').data.body).toBe('');
  });
});

it.each(['मा', 'مه\u200Cناز', '🏃\u200D♀\uFE0F'])(
  'keeps the joiners and marks of the visible text %s',
  (text) => {
    expect([displayNameSchema.parse(text), parseMessage(text).data.body]).toEqual([text, text]);
  },
);
