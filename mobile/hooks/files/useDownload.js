import { saveFile } from '../../services/device/files';
import { useAction } from '../data';

/** Saves what `fetchFile(input)` gives. `file` is `{ name, type }`, or a function of the input. */
export const useDownload = (fetchFile, file) =>
  useAction(async (input) =>
    saveFile({
      ...(typeof file === 'function' ? file(input) : file),
      content: await fetchFile(input),
    }),
  );
