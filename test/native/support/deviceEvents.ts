import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function emitAppState(status) {
  const subscriptions = AppState.addEventListener.mock.calls.filter(([eventName]) => eventName === 'change');
  subscriptions.forEach(([, listener]) => listener(status));
}

export function emitConnectivity(isConnected) {
  NetInfo.addEventListener.mock.calls.forEach(([listener]) => listener({ isConnected }));
}
