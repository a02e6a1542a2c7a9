import { expandBlock } from './expandBlock';

describe('expandBlock', () => {
  it('repeats the sets in order for each round', () => {
    const sets = expandBlock({ rounds: 2, restSeconds: 15, sets: ['march 30s', 'squat 30s'] });
    expect(sets.map((set) => set.moveId)).toEqual(['march', 'squat', 'march', 'squat']);
  });

  it('gives a counted set the tempo of its move', () => {
    expect(expandBlock({ rounds: 1, restSeconds: 15, sets: ['squat x12', 'good-morning x10'] })).toEqual([
      { moveId: 'squat', reps: 12, secondsPerRep: 3, restSeconds: 15 },
      { moveId: 'good-morning', reps: 10, secondsPerRep: 4, restSeconds: 15 },
    ]);
  });

  it('splits a one-sided set into right, a short gap, then left', () => {
    expect(expandBlock({ rounds: 1, restSeconds: 20, sets: ['tree 30s'] })).toEqual([
      { moveId: 'tree', seconds: 30, side: 'right', restSeconds: 5 },
      { moveId: 'tree', seconds: 30, side: 'left', restSeconds: 20 },
    ]);
  });

  it('allows a longer gap between the sides of a side-lying move', () => {
    const [rightSide] = expandBlock({ rounds: 1, restSeconds: 20, sets: ['clamshell 30s'] });
    expect(rightSide.restSeconds).toBe(10);
  });

  it.each(['tree 30s', 'side-plank 30s'])(
    'leaves no gap within "%s" when sideSwitchSeconds is 0',
    (notation) => {
      const [rightSide] = expandBlock({ rounds: 1, restSeconds: 20, sets: [notation] }, 0);
      expect(rightSide.restSeconds).toBe(0);
    },
  );

  it('applies firstSetCaption to the first set of each round', () => {
    const sets = expandBlock({
      rounds: 2,
      restSeconds: 0,
      firstSetCaption: 'Again.',
      sets: ['march 8s', 'squat 8s'],
    });
    expect(sets.map((set) => set.caption)).toEqual(['Again.', undefined, 'Again.', undefined]);
  });

  it('applies finalRestSeconds to the last set only', () => {
    const sets = expandBlock({ rounds: 3, restSeconds: 10, finalRestSeconds: 60, sets: ['squat 20s'] });
    expect(sets.map((set) => set.restSeconds)).toEqual([10, 10, 60]);
  });

  it.each(['sqaut x12', 'squat', 'squat 1.5s'])('rejects the set "%s"', (notation) => {
    expect(() => expandBlock({ rounds: 1, restSeconds: 0, sets: [notation] })).toThrow(
      `Invalid set "${notation}"`,
    );
  });
});
