/** The Blob behind a `blob:` or `data:` address, for FormData. */
export async function filePartOf(uri) {
  const response = await fetch(uri);

  return response.blob();
}
