import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Share } from 'react-native';

export const system = {
  openSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
  copyText: text => Clipboard.setString(text),
  /** Also resolves if the user dismisses the share sheet. */
  shareText: text => Share.share({ message: text }),
};
