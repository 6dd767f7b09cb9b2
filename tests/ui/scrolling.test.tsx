import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  type MeasureLayoutOnSuccessCallback,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';

import { PagedList, Text } from '@/ui';
import { ListCell } from '@/ui/containers/ListCell';
import { ScrollContent } from '@/ui/screens/scrolling';

test('a list ignores the late layout event of a removed row', () => {
  const createList = (names: string[]) => (
    <PagedList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
  );
  render(createList(['Cala Pi', 'Cabrera']));
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell)[1].findByType(View).props;

  screen.rerender(createList(['Cala Pi']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 56 } } })).not.toThrow();
});

describe('when the keyboard opens on iOS', () => {
  function focusInput({ top, height }: { top: number; height: number }) {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const measureLayout = (_: unknown, onSuccess: MeasureLayoutOnSuccessCallback) =>
      onSuccess(0, top, 390, height);
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValue({ measureLayout } as never);
    render(<ScrollContent>{null}</ScrollContent>);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    const scrollTo = jest.mocked(scrollView.instance.scrollTo).mockClear();

    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
    act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
    return scrollTo;
  }

  afterEach(() => jest.restoreAllMocks());

  test('a covered input scrolls into view', () => {
    expect(focusInput({ top: 400, height: 132 })).toHaveBeenCalledWith({ y: 248 });
  });

  test('an input taller than the view shows its top', () => {
    expect(focusInput({ top: 400, height: 500 })).toHaveBeenCalledWith({ y: 400 });
  });

  test('a visible input does not move', () => {
    expect(focusInput({ top: 40, height: 52 })).not.toHaveBeenCalled();
  });
});
