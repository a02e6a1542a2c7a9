import { createLocalMember } from '@/test/support/localMember';
import { updateProfile } from '@/test/support/planActions';

import { setWeekdayMinutes, toggleEquipment, togglePlace, toggleWeekday } from './routine';
import { HOME_EQUIPMENT } from '../catalog/vocabulary';

const saveGymToggle = (member) => updateProfile(member, togglePlace(member.summary.profile, 'gym'));

const saveEquipmentToggle = (member, item) =>
  updateProfile(member, toggleEquipment(member.summary.profile, item));

it('adds all equipment when she selects the gym', () => {
  const member = createLocalMember();
  saveGymToggle(member);
  expect(member.summary.profile.equipment).toEqual(HOME_EQUIPMENT);
});

describe('deselecting the gym', () => {
  it('restores the equipment that she had before', () => {
    const member = createLocalMember({ equipment: ['dumbbells'] });
    saveGymToggle(member);
    saveGymToggle(member);
    expect(member.summary.profile.equipment).toEqual(['dumbbells']);
  });

  it('keeps an item that she reselected in between', () => {
    const member = createLocalMember();
    saveGymToggle(member);
    saveEquipmentToggle(member, 'kettlebell');
    saveEquipmentToggle(member, 'kettlebell');
    saveGymToggle(member);
    expect(member.summary.profile.equipment).toEqual(['kettlebell']);
  });

  it('removes nothing from a profile that has no gymEquipment', () => {
    const member = createLocalMember({ places: ['home', 'gym'], equipment: ['dumbbells'] });
    saveGymToggle(member);
    expect(member.summary.profile).toMatchObject({ places: ['home'], equipment: ['dumbbells'] });
  });
});

it('keeps the minutes of the other weekdays when one is toggled', () => {
  expect(toggleWeekday({ tue: null, sat: 45 }, 'tue')).toStrictEqual({ sat: 45 });
});

it('stores null for a weekday whose minutes equal minutesPerDay', () => {
  expect(setWeekdayMinutes({ trainingDays: { sat: 45 }, minutesPerDay: 20 }, 'sat', 20)).toEqual({
    sat: null,
  });
});
