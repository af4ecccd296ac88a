let frame;

/** Prints from a hidden frame. The document's `@page` rule sets the paper. */
export async function printHtml({ html, fileName }) {
  frame?.remove();
  frame = document.createElement('iframe');

  // Without `allow-scripts`, nothing in the document can run.
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style.cssText =
    'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;

  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // Browsers name a saved PDF after the page's title.
  const { title } = document;

  document.title = fileName?.replace(/\.pdf$/, '') ?? title;
  frame.contentWindow.print();
  document.title = title;
}

/** A browser saves PDFs from its print dialog. */
export const savePdf = (options) => printHtml(options);
