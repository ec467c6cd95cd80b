import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileStore } from './ports';

const inAppFolder = (path: string) => `${DocumentDirectoryPath}/${path}`;

export const deviceFiles: FileStore = {
  exists: (path) => exists(inAppFolder(path)),
  async read(path) {
    const file = inAppFolder(path);
    return (await exists(file)) ? toByteArray(await readFile(file, 'base64')) : null;
  },
  async write(path, bytes) {
    const file = inAppFolder(path);
    await mkdir(file.slice(0, file.lastIndexOf('/')));
    try {
      await writeFile(`${file}.part`, fromByteArray(bytes), 'base64');
    } catch (error) {
      await deviceFiles.remove(`${path}.part`);
      throw error;
    }
    // iOS will not move a file onto another.
    await deviceFiles.remove(path);
    await moveFile(`${file}.part`, file);
  },
  async remove(path) {
    if (await exists(inAppFolder(path))) await unlink(inAppFolder(path));
  },
};
