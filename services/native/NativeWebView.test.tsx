import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { WebView } from 'react-native-webview';
import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

const url = 'https://tickets.example/1';
const page = { url, canGoBack: true, canGoForward: false };

function renderWebView({ isRequestAllowed = true } = {}) {
  const commands = {
    goBack: jest.fn(),
    goForward: jest.fn(),
    injectJavaScript: jest.fn(),
    reload: jest.fn(),
  };
  WebView.mockImplementation(function MockWebView({ ref }) {
    useImperativeHandle(ref, () => commands);
    return null;
  });
  const props = {
    ref: createRef(),
    initialUrl: url,
    onRequest: jest.fn(() => isRequestAllowed),
    onPageChange: jest.fn(),
    onProgress: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativeWebView {...props} />);
  return { commands, props, libraryProps: WebView.mock.lastCall[0] };
}

test('allows every origin, so that the library opens no URL by itself', () => {
  expect(renderWebView().libraryProps.originWhitelist).toEqual(['*']);
});

test.each([
  [true, 'topFrame'],
  [undefined, 'topFrame'],
  [false, 'subframe'],
])('reports a request with isTopFrame %s as a %s', (isTopFrame, expectedSource) => {
  const { props, libraryProps } = renderWebView();

  libraryProps.onShouldStartLoadWithRequest({ url, isTopFrame });

  expect(props.onRequest).toHaveBeenCalledWith(url, expectedSource);
});

test('cancels a request that onRequest refuses', () => {
  const { libraryProps } = renderWebView({ isRequestAllowed: false });

  expect(libraryProps.onShouldStartLoadWithRequest({ url })).toBe(false);
});

test('loads a new window in place, with its URL as a string literal', () => {
  const { commands, libraryProps } = renderWebView();

  libraryProps.onOpenWindow({ nativeEvent: { targetUrl: 'https://tickets.example/"a"' } });

  expect(commands.injectJavaScript).toHaveBeenCalledWith(
    'location.assign("https://tickets.example/\\"a\\""); true;',
  );
});

test('ignores a new window that onRequest refuses', () => {
  const { commands, libraryProps } = renderWebView({ isRequestAllowed: false });

  libraryProps.onOpenWindow({ nativeEvent: { targetUrl: 'javascript:alert(1)' } });

  expect(commands.injectJavaScript).not.toHaveBeenCalled();
});

test('reports the displayed page again when a request is cancelled', () => {
  const { props, libraryProps } = renderWebView();

  libraryProps.onNavigationStateChange({ ...page, url: 'https://bank.example/' });
  libraryProps.onLoadProgress({ nativeEvent: { ...page, progress: 1 } });

  expect(props.onPageChange).toHaveBeenLastCalledWith(page);
});

test('ignores a page event without a URL', () => {
  const { props, libraryProps } = renderWebView();

  libraryProps.onNavigationStateChange({ ...page, url: '' });

  expect(props.onPageChange).not.toHaveBeenCalled();
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  eventName => {
    const { props, libraryProps } = renderWebView();

    libraryProps[eventName]({ nativeEvent: {} });

    expect(props.onError).toHaveBeenCalledTimes(1);
  },
);

test.each(['goBack', 'goForward', 'reload'])('forwards %s to the library', commandName => {
  const { commands, props } = renderWebView();

  props.ref.current[commandName]();

  expect(commands[commandName]).toHaveBeenCalledTimes(1);
});
