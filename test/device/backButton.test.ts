import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { backButton } from '@/device/backButton';

function pressBack(): void {
  DeviceEventEmitter.emit('hardwareBackPress');
}

describe('addHandler', () => {
  if (Platform.OS === 'android') {
    it('calls only the newest handler', () => {
      const olderHandler = jest.fn();
      const newerHandler = jest.fn();
      backButton.addHandler(olderHandler);
      backButton.addHandler(newerHandler);

      pressBack();

      expect(newerHandler).toHaveBeenCalledTimes(1);
      expect(olderHandler).not.toHaveBeenCalled();
    });

    it('calls the older handler after the newer one is removed', () => {
      const olderHandler = jest.fn();
      backButton.addHandler(olderHandler);
      const removeNewerHandler = backButton.addHandler(jest.fn());

      removeNewerHandler();
      pressBack();

      expect(olderHandler).toHaveBeenCalledTimes(1);
    });

    it('prevents the default back action', () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      backButton.addHandler(jest.fn());

      pressBack();

      expect(exitApp).not.toHaveBeenCalled();
    });
  }

  if (Platform.OS === 'ios') {
    it('returns a callable remove function although iOS has no back button', () => {
      const removeHandler = backButton.addHandler(jest.fn());

      expect(removeHandler).not.toThrow();
    });
  }
});
