import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { FORMAT_VERSION } from '@/domain/limits';
import { newerDataStore } from '@/lib/newerData';
import { createLocalMember } from '@/test/support/localMember';

import { launchApp, pressControl } from './support/app';
import { storeSignedInUser } from './support/storedData';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'daylily', ios: { appStoreUrl: 'https://store.test/daylily' } } },
}));

const readAllRecords = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

describe('with a mirror that a newer app stored', () => {
  let storedRecords;

  beforeEach(async () => {
    newerDataStore.setState(newerDataStore.getInitialState());
    await storeSignedInUser(createLocalMember().state);
    const [key, text] = (await readAllRecords()).find(([storedKey]) => storedKey.endsWith('/mirror'));
    await AsyncStorage.setItem(key, text.replace(/^\d+/, FORMAT_VERSION + 1));
    storedRecords = await readAllRecords();
    await launchApp();
  });

  test('the app asks for an update and changes no record', async () => {
    expect(screen.getByText('Time to update Daylily')).toBeOnTheScreen();
    expect(await readAllRecords()).toEqual(storedRecords);
  });

  test('Update opens the store page', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await pressControl('button', 'Update Daylily');
    expect(Linking.openURL).toHaveBeenCalledWith(Constants.expoConfig.ios.appStoreUrl);
  });

  test('a store that does not open is explained', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('Unable to open URL'));
    await pressControl('button', 'Update Daylily');
    expect(screen.getByText(/couldn’t open your app store/)).toBeOnTheScreen();
  });
});
