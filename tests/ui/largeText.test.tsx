import { render, screen } from '@testing-library/react-native';

import { Button, ScreenHeader, Text } from '@/ui';

import { renderWithProviders } from '../support/render';

test('body text follows the system text size up to 200%', () => {
  render(<Text>Good holding</Text>);

  expect(screen.getByText('Good holding')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('a control in a header follows the system text size up to 120%', async () => {
  const trailing = <Button label="Reset" onPress={jest.fn()} />;
  await renderWithProviders(<ScreenHeader title="Filters" trailing={trailing} />);

  expect(screen.getByText('Reset')).toHaveProp('maxFontSizeMultiplier', 1.2);
});
