import { renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../App';
import { prepareDevice } from './prepareDevice';

/** Renders the whole app, as if opened by `link`. It loads every screen, so prefer `renderScreen`. */
export async function renderApp({ link = null, ...deviceOptions } = {}) {
  const device = await prepareDevice(deviceOptions);
  Linking.getInitialURL.mockResolvedValue(link);
  await renderAsync(<App platform={device.platform} />);
  return device;
}
