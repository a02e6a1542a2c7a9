import { createHeightTextSchema, getHeightText } from './heightText';

const parseHeight = (text, units = 'metric') => createHeightTextSchema(units).safeParse(text);

describe.each(['metric', 'imperial'])('with %s units', (units) => {
  it.each([
    `5'4"`,
    `5'4`,
    `5' 4''`,
    '5’4”',
    '5′ 4″',
    '5 ft 4',
    '5ft4in',
    '5 FT. 4 IN.',
    '5 foot 4',
    '5 feet and 4 inches',
    '5 4',
    '5-4',
    '64 in',
    '64"',
  ])('parses %s as 5 ft 4 in', (text) => {
    expect(parseHeight(text, units).data).toBe(162.56);
  });

  it.each(['163', ' 163cm ', '1.63 m', '1,63m', '1.63', '1.63 metres', '1m63', '1 m 63 cm', '１６３'])(
    'parses %s as 163 cm',
    (text) => {
      expect(parseHeight(text, units).data).toBe(163);
    },
  );

  it.each([
    ['5 ft', 152.4],
    [`5'4½"`, 163.83],
    ['5 ft 4.5', 163.83],
  ])('parses %s as %d cm', (text, heightCm) => {
    expect(parseHeight(text, units).data).toBe(heightCm);
  });

  it.each(['', 'tall', '5.4', '5.4 ft', '5 ft 12', '5 ft 4 cm', '163 kg', '-163', '160-165'])(
    'rejects "%s" as not one height',
    (text) => {
      expect(parseHeight(text, units).error.issues[0].message).toBe('heightInvalid');
    },
  );

  it.each(['119', '221', '16.3', '163 in', '1.63 cm', '163 m'])('rejects %s as out of range', (text) => {
    expect(parseHeight(text, units).error.issues[0].message).toBe('heightRange');
  });
});

it('parses a unitless 64 as inches only with imperial units', () => {
  expect(parseHeight('64', 'imperial').data).toBe(162.56);
  expect(parseHeight('64', 'metric').success).toBe(false);
});

it('keeps a preset height whose rounded text is unchanged', () => {
  const text = getHeightText(163, 'imperial');

  expect(text).toBe('5 ft 4');
  expect(createHeightTextSchema('imperial', 163).parse(text)).toBe(163);
});
