import { fireEvent, render, screen } from '@testing-library/react-native';

import { Avatar, Button, ChipGroup, ContentState, RatingSummary, SearchField, Text } from '@/ui';

test('a loading button ignores presses', () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['Fuel', ['fuel', 'water']],
  ['Water', []],
])('pressing the %s chip reports the checked values in option order', (name, expectedValues) => {
  const onChange = jest.fn();
  const options = [
    { value: 'fuel', label: 'Fuel' },
    { value: 'water', label: 'Water' },
  ];
  render(<ChipGroup label="Services" options={options} values={['water']} onChange={onChange} />);

  fireEvent.press(screen.getByRole('checkbox', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValues);
});

test('the clear button empties a search field', () => {
  const onChangeText = jest.fn();
  render(<SearchField placeholder="Search" value="cala" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test.each([
  [3, 1, '★ 3.0 (1 review)'],
  [null, 0, 'No reviews yet'],
])('an average of %s from %d reviews reads "%s"', (average, reviewCount, expectedText) => {
  render(<RatingSummary average={average} reviewCount={reviewCount} isLong />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an avatar shows the initials of the first and last words', () => {
  render(<Avatar name="élise van Dam" />);

  expect(screen.getByText('ÉD', { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('ContentState', () => {
  test.each(['loading', 'error', 'offline', 'empty'] as const)(
    'hides its children when %s',
    (status) => {
      render(
        <ContentState status={status}>
          <Text>Reviews</Text>
        </ContentState>,
      );

      expect(screen.queryByText('Reviews')).toBeNull();
    },
  );

  test.each(['error', 'offline'] as const)('offers a retry when %s', (status) => {
    const onRetry = jest.fn();
    render(<ContentState status={status} onRetry={onRetry} />);

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(onRetry).toHaveBeenCalledTimes(1);
  });
});
