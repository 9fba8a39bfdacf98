import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Screen } from '../components';
import { renderScreen } from '../testing';

function TitledScreen() {
  return <Screen title="Owner statements" />;
}

test.each([
  { fontScale: 1, expectedLineCount: 1 },
  { fontScale: 2, expectedLineCount: 2 },
])(
  'the line limit of a title is $expectedLineCount at font scale $fontScale',
  async ({ fontScale, expectedLineCount }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    await renderScreen(TitledScreen);

    expect(await screen.findByText('Owner statements')).toHaveProp(
      'numberOfLines',
      expectedLineCount,
    );
  },
);
