import { getDocumentAsync } from 'expo-document-picker';

/** A chosen file as `{ name, size, part }`, or null. FormData takes the part. */
export async function pickDocument(mimeTypes = '*/*') {
  const { canceled, assets } = await getDocumentAsync({
    type: mimeTypes,
    base64: false,
  });

  if (canceled) return null;

  const [{ name, size, uri, mimeType, file }] = assets;
  const type = mimeType ?? 'application/octet-stream';

  return { name, size, part: file ?? { uri, name, type } };
}
