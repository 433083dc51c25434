import { WebView } from 'react-native-webview';

import { lockedWebView } from '@/utils/lockedWebView';

export interface DocumentViewProps {
  html: string;
  label: string;
}

/** Shows the HTML that the PDF is printed from, since Android's web view cannot show a PDF. */
export function DocumentView({ html, label }: DocumentViewProps) {
  return <WebView {...lockedWebView} javaScriptEnabled={false} source={{ html }} aria-label={label} />;
}
