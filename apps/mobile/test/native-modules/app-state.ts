// React Native's own `AppState` module, over the events that RCTAppState.mm sends.
import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.unmock('react-native/Libraries/AppState/AppState');

NativeModules.AppState = {
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export function sendMemoryWarning(): void {
  DeviceEventEmitter.emit('memoryWarning');
}
