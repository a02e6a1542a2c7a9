import { createLocalMember, getDate } from '@/test/support/localMember';
import { updateProfile } from '@/test/support/planActions';
import { createPostnatalMember, createPregnantMember } from '@/test/support/stagePlans';

import { listStagePrompts } from './prompts';
import { getLifeStage } from './stage';
import { getDayProfile } from '../schedule/dayProfile';

/** The first day of each stage within 300 days of joining. */
function getStageStartDays({ summary }) {
  const startDays = {};
  for (let day = 0; day < 300; day += 1) startDays[getDayProfile(summary, getDate(day)).stage.kind] ??= day;
  return startDays;
}

it('gives an ordinary member no stage', () => {
  expect(getLifeStage(createLocalMember().summary, getDate(0))).toBeNull();
});

describe('pregnancy', () => {
  it('starts the second trimester at week 13, and stays in the third from week 28', () => {
    expect(getStageStartDays(createPregnantMember(0))).toEqual({
      firstTrimester: 0,
      secondTrimester: 13 * 7,
      thirdTrimester: 28 * 7,
    });
  });

  it('is the third trimester without a due date', () => {
    expect(getStageStartDays(createLocalMember({ pregnancyStatus: 'pregnant' }))).toEqual({
      thirdTrimester: 0,
    });
  });
});

describe('recovery', () => {
  it('reaches strength at 6 weeks and impact at 12 after a vaginal birth', () => {
    expect(getStageStartDays(createPostnatalMember(0, { hasHadPostnatalCheck: true }))).toEqual({
      postnatalRest: 0,
      postnatalEarly: 3,
      postnatalMobility: 21,
      postnatalStrength: 42,
      postnatalTransition: 84,
    });
  });

  it.each([true, null])(
    'reaches strength at 6 weeks and impact at 16 if hadCaesarean is %s',
    (hadCaesarean) => {
      expect(
        getStageStartDays(createPostnatalMember(0, { hadCaesarean, hasHadPostnatalCheck: true })),
      ).toEqual({
        postnatalRest: 0,
        postnatalEarly: 3,
        postnatalStrength: 42,
        postnatalTransition: 112,
      });
    },
  );

  it('never reaches strength without her check', () => {
    expect(getStageStartDays(createPostnatalMember(100))).toEqual({ postnatalMobility: 0 });
  });

  it('puts four weeks of strength between a late check and impact', () => {
    const member = createPostnatalMember(200);
    updateProfile(member, { hasHadPostnatalCheck: true }, { day: 10 });
    expect(getStageStartDays(member)).toEqual({
      postnatalMobility: 0,
      postnatalStrength: 10,
      postnatalTransition: 38,
    });
  });

  it('uses the caesarean timings from the day of her answer if she gives no details', () => {
    expect(getStageStartDays(createLocalMember({ pregnancyStatus: 'postnatal' }))).toEqual({
      postnatalEarly: 0,
      postnatalMobility: 42,
    });
  });

  it('starts at strength if she records only her check', () => {
    const member = createLocalMember({ pregnancyStatus: 'postnatal', hasHadPostnatalCheck: true });
    expect(getStageStartDays(member)).toEqual({ postnatalStrength: 0, postnatalTransition: 42 });
  });

  it('dates a migrated status by its stamp, not by the date on which she joined', () => {
    const member = createLocalMember();
    updateProfile(member, { pregnancyStatus: 'postnatal' }, { day: 100 });
    const planEvents = member.summary.planEvents.map((event) => ({ ...event, date: getDate(0) }));
    expect(getLifeStage({ ...member.summary, planEvents }, getDate(101))).toEqual({
      kind: 'postnatalEarly',
      week: 0,
    });
  });
});

describe('listStagePrompts', () => {
  const listPrompts = ({ summary }, day) => listStagePrompts(getDayProfile(summary, getDate(day)));

  it('offers to record the birth from week 37', () => {
    const member = createPregnantMember(36);
    expect([listPrompts(member, 6), listPrompts(member, 7)]).toEqual([[], ['recordBirth']]);
  });

  it('offers to record her check from six weeks after the birth', () => {
    const member = createPostnatalMember(0);
    expect([listPrompts(member, 41), listPrompts(member, 42)]).toEqual([[], ['recordCheck']]);
  });
});
