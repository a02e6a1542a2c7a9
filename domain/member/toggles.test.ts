import * as fc from 'fast-check';

import { fromEpochDay } from '../dates';
import { isInRanges, isToggledOn, listOnRanges } from './toggles';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const dayArbitrary = fc.nat(20);
const eventsArbitrary = fc.array(fc.record({ date: dayArbitrary.map(fromEpochDay), isOn: fc.boolean() }));

it('lets a later event with an earlier date override the events before it', () => {
  const events = [
    { date: fromEpochDay(1), isOn: true },
    { date: fromEpochDay(5), isOn: false },
    { date: fromEpochDay(8), isOn: true },
    { date: fromEpochDay(3), isOn: false },
  ];
  expect(listOnRanges(events)).toEqual([{ start: 1, end: 3 }]);
});

it('has a date in its ranges exactly when the toggle is on for that date', () => {
  fc.assert(
    fc.property(eventsArbitrary, dayArbitrary, (events, epochDay) => {
      expect(isInRanges(listOnRanges(events), epochDay)).toBe(isToggledOn(events, fromEpochDay(epochDay)));
    }),
    PROPERTY_OPTIONS,
  );
});
