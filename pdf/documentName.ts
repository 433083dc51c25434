import type { ClientView } from '@/domain/clientView';
import { t } from '@/i18n';

// File systems allow 255, and a receiving app may add to the name.
const MAX_BYTES = 200;

// Anything else may break a path or a file URI, or disguise the extension.
const UNSAFE = /[^\p{L}\p{M}\p{N}&'’(),._-]+/gu;

/** Counted decomposed, which is how iOS passes names to its file system. */
const bytesOf = (text: string) => new TextEncoder().encode(text.normalize('NFD')).length;

function truncate(name: string) {
  let bytes = 0;
  return [...name].filter((character) => (bytes += bytesOf(character)) <= MAX_BYTES).join('');
}

/** The PDF's title and its file name, less the extension. */
export function documentName({ title, clientName }: Pick<ClientView, 'title' | 'clientName'>): string {
  const parts = [t('pdf.estimate'), title, clientName].map((part) => part.replace(UNSAFE, ' ').trim());
  return truncate(parts.filter(Boolean).join(' - ')).replace(/[ .-]+$/, '');
}
