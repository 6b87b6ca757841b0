/** In a browser expo-print prints the app's own page, so the document gets a frame to itself. */
export function printHtml(html: string): Promise<void> {
  document.querySelector('iframe[data-print]')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.dataset.print = '';
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}

/** The browser's print dialog is what saves a PDF. */
export const sharePdf = printHtml;

const DOWNLOAD_START_MS = 10_000;

export function shareFile(bytes: Uint8Array, name: string, type: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return Promise.resolve();
}
