import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Text } from 'react-native';

import { NativeDatePicker } from '@/platform/native/NativeDatePicker';
import { NativePhotoViewer } from '@/platform/native/NativePhotoViewer';
import { NativeWebViewHost } from '@/platform/native/NativeWebViewHost';
import type { WebViewHandle } from '@/platform/types';

const mockPostMessage = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return createElement('WebView', props);
    },
  };
});

describe('WebView host', () => {
  function renderHost() {
    const ref = createRef<WebViewHandle>();
    const onMessage = jest.fn();
    render(
      <NativeWebViewHost ref={ref} html="<p>" onMessage={onMessage} accessibilityLabel="Map" />,
    );
    return { ref, onMessage, webView: screen.getByLabelText('Map') };
  }

  test('passes messages in both directions', () => {
    const { ref, onMessage, webView } = renderHost();

    ref.current!.postMessage('to page');
    fireEvent(webView, 'message', { nativeEvent: { data: 'from page' } });

    expect(mockPostMessage).toHaveBeenCalledWith('to page');
    expect(onMessage).toHaveBeenCalledWith('from page');
  });

  test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'remounts after %s',
    (name) => {
      const { webView } = renderHost();

      act(() => webView.props[name]());

      expect(screen.getByLabelText('Map') === webView).toBe(false);
    },
  );

  test.each([
    ['about:blank', true],
    ['https://example.com/', false],
    ['tel:112', false],
  ])('a navigation to %s is allowed: %s', (url, isAllowed) => {
    expect(renderHost().webView.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });
});

describe('date picker', () => {
  function renderPicker() {
    const onSelect = jest.fn();
    const props = { value: '2027-02-01', onSelect, onDismiss: jest.fn() };
    render(<NativeDatePicker {...props} accessibilityLabel="Visit date" />);
    return { onSelect, pickerProps: jest.mocked(DateTimePicker).mock.lastCall![0] };
  }

  test("opens on the date's local midnight", () => {
    expect(renderPicker().pickerProps.value).toEqual(new Date(2027, 1, 1));
  });

  test('returns the local calendar date of a late evening', () => {
    const { onSelect, pickerProps } = renderPicker();

    pickerProps.onValueChange!({} as never, new Date(2027, 0, 31, 23, 30));

    expect(onSelect).toHaveBeenCalledWith('2027-01-31');
  });

  test("keeps its handlers across renders, so that Android's dialog does not reopen", () => {
    const { pickerProps } = renderPicker();
    const onSelect = jest.fn();

    screen.rerender(
      <NativeDatePicker
        value={null}
        onSelect={onSelect}
        onDismiss={jest.fn()}
        accessibilityLabel="Visit date"
      />,
    );
    pickerProps.onValueChange!({} as never, new Date(2027, 0, 31));

    const { onValueChange, onDismiss } = pickerProps;
    expect(jest.mocked(DateTimePicker).mock.lastCall![0]).toMatchObject({
      onValueChange,
      onDismiss,
    });
    expect(onSelect).toHaveBeenCalledWith('2027-01-31');
  });
});

describe('photo viewer', () => {
  beforeEach(() => {
    jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation(() => new Promise(() => {}));
  });

  function createViewer() {
    return (
      <NativePhotoViewer
        photos={[{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }]}
        initialIndex={1}
        isVisible
        onClose={jest.fn()}
        renderHeader={(index) => <Text>Header {index}</Text>}
        renderFooter={(index) => <Text>Footer {index}</Text>}
      />
    );
  }

  test('shows the header and footer of the opened photo', () => {
    render(createViewer());

    expect(screen.getByText('Header 1')).toBeOnTheScreen();
    expect(screen.getByText('Footer 1')).toBeOnTheScreen();
  });

  test('keeps its header mounted across renders', () => {
    render(createViewer());
    const header = screen.getByText('Header 1');

    screen.rerender(createViewer());

    expect(screen.getByText('Header 1') === header).toBe(true);
  });
});
