import { PDFDocument } from 'pdf-lib';

/** Prints HTML as Chromium would, and gives each page's size in points. */
export async function printToPdf(page, html) {
  await page.setContent(html);

  // With A4 as the paper, any other size can only have come from the HTML.
  const bytes = await page.pdf({ format: 'A4', preferCSSPageSize: true });
  const pdf = await PDFDocument.load(bytes);

  return pdf.getPages().map((each) => each.getSize());
}
