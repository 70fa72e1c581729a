import { impactAsync, notificationAsync } from 'expo-haptics';

import { haptics } from '@/device/haptics';

jest.mock('expo-haptics');

describe('playFeedback', () => {
  it.each(['light', 'medium'] as const)('plays %s as an impact', (kind) => {
    haptics.playFeedback(kind);

    expect(impactAsync).toHaveBeenLastCalledWith(kind);
  });

  it.each(['success', 'warning', 'error'] as const)('plays %s as a notification', (kind) => {
    haptics.playFeedback(kind);

    expect(notificationAsync).toHaveBeenLastCalledWith(kind);
  });
});
