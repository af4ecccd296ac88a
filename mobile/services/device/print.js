import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { saveFile } from './files';

// iOS reports closing its print dialog as an error.
const CLOSED_UNPRINTED = 'ERR_PRINT_INCOMPLETE';

/** `page` is `{ width, height }` in points. Without it the paper is Letter. */
export async function printHtml({ html, page }) {
  const { uri } = await printToFileAsync({ html, ...page });

  try {
    await printAsync({ uri });
  } catch (error) {
    if (error.code !== CLOSED_UNPRINTED) throw error;
  }
}

export async function savePdf({ html, page, fileName }) {
  const { uri } = await printToFileAsync({ html, ...page });

  await saveFile({
    name: `${fileName.replace(/\.pdf$/, '')}.pdf`,
    type: 'application/pdf',
    content: await new File(uri).bytes(),
  });
}
