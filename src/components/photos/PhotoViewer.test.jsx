import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildMedia, pressButton, renderScreen } from '../../testing';
import { PhotoStrip } from './PhotoStrip';

const PHOTOS = ['media-1', 'media-2', 'media-3'].map(id => buildMedia(id));

async function openSecondPhoto() {
  await renderScreen(() => <PhotoStrip photos={PHOTOS} />);
  await pressButton('View photo 2 of 3');
}

test('opens at the pressed photo', async () => {
  await openSecondPhoto();

  expect(screen.getByText('Photo 2 of 3')).toBeOnTheScreen();
});

test('follows a swipe to the previous photo', async () => {
  await openSecondPhoto();

  await fireEventAsync.scroll(screen.getByRole('img', { name: 'Photo 2 of 3' }), {
    nativeEvent: { contentOffset: { x: 0, y: 0 } },
  });

  expect(screen.getByText('Photo 1 of 3')).toBeOnTheScreen();
});
