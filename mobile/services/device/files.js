import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a file to the share sheet, where it can be saved or sent. */
export async function saveFile({ name, type, content }) {
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, '-'));

  file.create({ overwrite: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));

  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
