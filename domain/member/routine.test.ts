import { createLocalMember } from '@/test/support/localMember';
import { updateProfile } from '@/test/support/planActions';

import { toggleEquipment, togglePlace } from './routine';
import { EQUIPMENT } from '../catalog/vocabulary';

const saveGymToggle = (member) => updateProfile(member, togglePlace(member.summary.profile, 'gym'));

const saveEquipmentToggle = (member, item) =>
  updateProfile(member, toggleEquipment(member.summary.profile, item));

it('adds all equipment when she selects the gym', () => {
  const member = createLocalMember();
  saveGymToggle(member);
  expect(member.summary.profile.equipment).toEqual(EQUIPMENT);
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
