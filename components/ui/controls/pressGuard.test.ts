import { createPressGuard } from './pressGuard';

const POINT = { x: 200, y: 400 };

let guard;

beforeEach(() => {
  guard = createPressGuard();
});

function tapControl(controlId, timestamp, overrides = {}) {
  return guard.acceptPress({ controlId, timestamp, point: POINT, isRepeatable: false, ...overrides });
}

describe('a second tap', () => {
  test.each([0, 200, 800])('on another control at the same point is rejected after %i ms', (intervalMs) => {
    tapControl('save', 0);

    expect(tapControl('tab', intervalMs)).toBe(false);
  });

  test('is rejected when it is 20 pt from the first', () => {
    tapControl('save', 0);

    expect(tapControl('tab', 300, { point: { x: 212, y: 416 } })).toBe(false);
  });

  test('on the same control is rejected at any point', () => {
    tapControl('eaten', 0);

    expect(tapControl('eaten', 300, { point: { x: 350, y: 400 } })).toBe(false);
  });

  test('on an adjacent control is accepted at once', () => {
    tapControl('monday', 0);

    expect(tapControl('tuesday', 100, { point: { x: 244, y: 400 } })).toBe(true);
  });

  test('is accepted after one second', () => {
    tapControl('tick', 0);

    expect(tapControl('tick', 1_000)).toBe(true);
  });

  test('that is rejected does not delay the third', () => {
    tapControl('tick', 0);
    tapControl('tick', 600);

    expect(tapControl('tick', 1_200)).toBe(true);
  });

  test('is accepted when its clock is far behind that of the first', () => {
    tapControl('tick', 1_800_000_000_000);

    expect(tapControl('tick', 5_000)).toBe(true);
  });
});

describe('a repeatable control', () => {
  const tapNext = (timestamp) => tapControl('next', timestamp, { isRepeatable: true });

  test('accepts every tap of a burst', () => {
    expect([0, 100, 200].map(tapNext)).toEqual([true, true, true]);
  });

  test('rejects the second tap of a double tap on another control', () => {
    tapControl('start', 0);

    expect(tapNext(300)).toBe(false);
  });

  test('blocks the control that replaces it until one second after the burst', () => {
    tapNext(0);

    const results = [600, 1_200, 1_800, 2_800].map((timestamp) => tapControl('done', timestamp));

    expect(results).toEqual([false, false, false, true]);
  });
});

describe('a second press by keyboard or TalkBack', () => {
  const activateControl = (controlId, timestamp) => tapControl(controlId, timestamp, { point: undefined });

  test('on the same control is rejected', () => {
    activateControl('tick', 0);

    expect(activateControl('tick', 500)).toBe(false);
  });

  test('on another control is rejected if controls have mounted or unmounted since the first', () => {
    activateControl('save', 0);
    guard.recordControlChange();

    expect(activateControl('open-form', 500)).toBe(false);
  });

  test('on another control of an unchanged screen is accepted', () => {
    guard.recordControlChange();
    activateControl('breakfast', 0);

    expect(activateControl('lunch', 300)).toBe(true);
  });
});
