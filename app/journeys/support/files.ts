import { randomInt, randomUUID } from 'node:crypto';

// Loaded once, so that files outlast a restart of the app. Expo's own stand-in holds them.
import * as fileSystem from 'expo-file-system';

const { Directory, File, Paths } = fileSystem;
const { sharp } = global.outside;

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry]));

/** The app's own folders, empty at first. */
export class Files {
  module = fileSystem;

  constructor() {
    for (const file of this.all()) file.delete();
  }

  all = () => [Paths.document, Paths.cache].flatMap(filesIn);

  read = (uri) =>
    uri.startsWith('data:')
      ? Buffer.from(uri.split(',')[1], 'base64')
      : Buffer.from(new File(uri).bytesSync());

  /** Each of Expo's modules writes to a folder of its own in the cache. */
  cache(folder, extension, bytes) {
    new Directory(Paths.cache, folder).create({ idempotent: true });
    const file = new File(Paths.cache, folder, `${randomUUID()}.${extension}`);
    file.create();
    file.write(new Uint8Array(bytes));
    return file.uri;
  }
}

export async function takePhoto(files) {
  const size = { width: 2400, height: 1800 };
  // The shop flags a receipt that it has seen before.
  const background = { r: randomInt(256), g: randomInt(256), b: randomInt(256) };
  const bytes = await sharp({ create: { ...size, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { ...size, mimeType: 'image/jpeg', uri: files.cache('ImagePicker', 'jpeg', bytes) };
}

export const imageManipulator = (files) => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(uri) {
      const image = sharp(files.read(uri));
      async function saveAsync({ format, base64 }) {
        const bytes = await image.clone().toFormat(format).toBuffer();
        const saved = files.cache('ImageManipulator', format, bytes);
        return { uri: saved, base64: base64 ? bytes.toString('base64') : undefined };
      }
      return {
        resize: (size) => image.resize(size),
        renderAsync: async () => ({ saveAsync, release() {} }),
        release() {},
      };
    },
  },
});
