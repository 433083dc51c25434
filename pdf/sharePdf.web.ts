import type { KeepPdf, PdfDocument } from './document';

// Some browsers return from `print` while their dialog still reads the frame, so it stays until the next.
let frame: HTMLIFrameElement | undefined;

/** A page cannot make a PDF itself, so this opens the browser's "Save as PDF", and there is no file to keep. */
export async function sharePdf({ html, name }: PdfDocument, _keep: KeepPdf): Promise<void> {
  frame?.remove();
  const printed = (frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    ariaHidden: 'true',
  }));
  printed.sandbox.add('allow-same-origin', 'allow-modals');
  printed.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => {
    printed.onload = resolve;
    document.body.append(printed);
  });
  await printed.contentDocument?.fonts.ready;

  // The browser names the file after the outer page.
  const { title } = document;
  document.title = name;
  printed.contentWindow?.print();
  document.title = title;
}
