import { File } from 'expo-file-system';

/** A local file, in the shape that React Native's FormData uploads. */
export async function filePartOf(uri) {
  const { name, type } = new File(uri);

  return { uri, name, type: type || 'application/octet-stream' };
}
