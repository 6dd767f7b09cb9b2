import { render, screen } from '@testing-library/react-native';

import { ListCell } from '@/ui/containers/ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 64 } } };

/** Renders a cell, and returns the handler that a delayed layout event would call. */
function renderCell(onLayout: jest.Mock) {
  render(<ListCell testID="cell" onLayout={onLayout} />);
  return screen.getByTestId('cell').props.onLayout;
}

test('a layout event that arrives after unmounting is dropped', () => {
  const onLayout = jest.fn();
  const dispatchLayout = renderCell(onLayout);

  screen.unmount();
  dispatchLayout(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});

test('a layout event that arrives after recycling goes to the current handler', () => {
  const currentOnLayout = jest.fn();
  const dispatchLayout = renderCell(jest.fn());

  screen.rerender(<ListCell testID="cell" onLayout={currentOnLayout} />);
  dispatchLayout(LAYOUT_EVENT);

  expect(currentOnLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});
