// Safari reads the file only after it has asked whether to allow the download.
const KEEP_ADDRESS_MS = 60_000;

export async function saveFile({ name, type, content }) {
  const link = document.createElement('a');

  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = name;
  link.click();

  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
