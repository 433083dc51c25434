import type { WebViewProps } from 'react-native-webview';

/** For a web view that shows the app's own HTML: it goes nowhere else, and keeps nothing. */
export const lockedWebView = {
  // An address outside this list would open in the phone's browser, without reaching the check below.
  originWhitelist: ['*'],
  onShouldStartLoadWithRequest: ({ url }) => url === 'about:blank',
  incognito: true,
  cacheEnabled: false,
  allowsLinkPreview: false,
  dataDetectorTypes: ['none'],
} satisfies WebViewProps;
