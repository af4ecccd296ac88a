import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const PHOTO = { longestSide: 1600, format: SaveFormat.JPEG, compress: 0.7 };

// A logo stays a PNG, because JPEG would turn its clear parts black.
const ARTWORK = { longestSide: 1000, format: SaveFormat.PNG };

/** A copy that is small enough to send from the street. */
export async function shrinkPhoto({ uri, width, height }, { isArtwork } = {}) {
  const { longestSide, ...saving } = isArtwork ? ARTWORK : PHOTO;
  const editor = ImageManipulator.manipulate(uri);

  if (Math.max(width, height) > longestSide) {
    editor.resize(
      width >= height ? { width: longestSide } : { height: longestSide },
    );
  }

  const image = await editor.renderAsync();
  const saved = await image.saveAsync(saving);

  editor.release();
  image.release();

  return { uri: saved.uri, width: saved.width, height: saved.height };
}

/** A shrunk photo from the library, or null if none was chosen. */
export async function pickPhoto(options) {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
  });

  return canceled ? null : shrinkPhoto(assets[0], options);
}
