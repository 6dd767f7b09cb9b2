import { createElement, type ReactElement } from 'react';

import { getAdapters } from '@/platform/adapters';
import type { DatePickerProps, PhotoViewerProps, WebViewHostProps } from '@/platform/types';

export function WebViewHost(props: WebViewHostProps): ReactElement {
  return createElement(getAdapters().WebViewHost, props);
}

export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  return createElement(getAdapters().PhotoViewer, props);
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return createElement(getAdapters().DatePicker, props);
}
