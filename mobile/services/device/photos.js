import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

const PHOTO = { longestSide: 1600, format: SaveFormat.JPEG, compress: 0.7 };

// A logo stays a PNG, because JPEG would turn its clear parts black.
const ARTWORK = { longestSide: 1000, format: SaveFormat.PNG };

// iOS answers while its picker is still sliding away, and gives no sign when
// it has gone. A modal under it that closes before then stays on the screen.
const PICKER_LEAVES_MS = Platform.OS === 'ios' ? 700 : 0;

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

  if (canceled) return null;

  const [photo] = await Promise.all([
    shrinkPhoto(assets[0], options),
    new Promise((resolve) => setTimeout(resolve, PICKER_LEAVES_MS)),
  ]);

  return photo;
}
