import { pressButton, renderScreen } from '../../testing';

const renderError = new Error('render failed');

function BrokenScreen() {
  throw renderError;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('reports a rendering error', async () => {
  const { platform } = await renderScreen(BrokenScreen);

  expect(platform.crashReporter.captureError).toHaveBeenCalledWith(renderError);
});

test('offers a way back from a screen that failed to render', async () => {
  const { getCurrentRoute } = await renderScreen(BrokenScreen);

  await pressButton('Go back');

  expect(getCurrentRoute().name).toBe('Previous');
});
