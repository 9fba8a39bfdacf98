import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test.each([
  [{ assets: [{ uri: 'file:///a.jpg' }] }, { status: 'selected', uris: ['file:///a.jpg'] }],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
  [{ errorCode: 'camera_unavailable' }, { status: 'unavailable' }],
  [{ errorCode: 'others' }, { status: 'unavailable' }],
])('maps the camera response %j to %j', async (response, expected) => {
  launchCamera.mockResolvedValue(response);

  expect(await imagePicker.takePhoto()).toEqual(expected);
});

test('drops the photos that exceed the limit', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

  expect(await imagePicker.choosePhotos({ limit: 2 })).toEqual({
    status: 'selected',
    uris: ['a', 'b'],
  });
});
