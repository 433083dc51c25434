import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from 'react-native-webview';

/** The scripts that the app has sent into its web views. */
export const injectJavaScript = jest.fn<void, [script: string]>();

/** Runs no page: tests read its props, and answer through `onMessage` as the page would. */
export function WebView({ ref, ...props }: WebViewProps & { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return <View {...props} testID="web-view" />;
}
