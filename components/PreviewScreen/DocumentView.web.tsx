import type { DocumentViewProps } from './DocumentView';

export function DocumentView({ html, label }: DocumentViewProps) {
  return <iframe sandbox="" srcDoc={html} title={label} style={{ flex: 1, border: 0 }} />;
}
