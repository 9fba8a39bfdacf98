import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

import { system } from './system';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('copies text to the clipboard', () => {
  system.copyText('0123456789');

  expect(Clipboard.setString).toHaveBeenCalledWith('0123456789');
});

test('passes text to the share sheet as its message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await system.shareText('Pay ₦13,000.00');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Pay ₦13,000.00' });
});
