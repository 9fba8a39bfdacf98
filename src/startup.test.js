const mockEvaluateChartLibrary = jest.fn(() => ({}));
jest.mock('victory-native', () => mockEvaluateChartLibrary());

test('loading the app does not evaluate the chart library', () => {
  require('./App');

  expect(mockEvaluateChartLibrary).not.toHaveBeenCalled();
});
