import { fromByteArray } from 'base64-js';
import { Image } from 'react-native';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import type { Pictures } from 'src/services/pictures';

// Enough for a tall screen, and quick to decode at every wake.
const LONGEST_SIDE = 2560;

async function remove(uri: string) {
  if (await exists(uri)) {
    await unlink(uri);
  }
}

/** Moves a file out of the cache folder, which Android clears, once it has proved to be an image. */
async function keep(draftUri: string, name: string): Promise<string> {
  const folder = `file://${DocumentDirectoryPath}/wallpapers`;
  const uri = `${folder}/${name}.jpg`;
  try {
    const { width } = await Image.getSize(draftUri);
    if (width <= 0) {
      throw new Error('The file is not an image');
    }
    await mkdir(folder);
    await moveFile(draftUri, uri);
    return uri;
  } finally {
    await remove(draftUri);
  }
}

export const pictures: Pictures = {
  async pick() {
    const { didCancel, assets, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: LONGEST_SIDE,
      maxHeight: LONGEST_SIDE,
      quality: 0.9,
    });
    if (didCancel) {
      return null;
    }
    if (!assets?.[0]?.uri) {
      throw new Error(errorMessage);
    }
    return keep(assets[0].uri, `own-${Date.now()}`);
  },
  async save(name, bytes) {
    const draftUri = `file://${CachesDirectoryPath}/draft-${Date.now()}.jpg`;
    await writeFile(draftUri, fromByteArray(bytes), 'base64');
    return keep(draftUri, name);
  },
  exists: uri => exists(uri),
  remove,
};
