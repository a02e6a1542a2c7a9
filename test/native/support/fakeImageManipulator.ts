import { contentsByUri } from './fakeFileSystem';

// In the fake file system, an image file's content is `{ format, width, height, exif? }`.

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

let savedCount = 0;

/** As in both native modules, it holds a bitmap, so the file that it saves has no EXIF data. */
function createImageRef({ width, height }) {
  let isReleased = false;
  return {
    width,
    height,
    async saveAsync({ format }) {
      if (isReleased) throw new Error('saveAsync was called on a released image');
      savedCount += 1;
      const uri = `file:///cache/ImageManipulator/${savedCount}.${format}`;
      contentsByUri.set(uri, { format, width, height });
      return { uri, width, height };
    },
    release: () => (isReleased = true),
  };
}

export const ImageManipulator = {
  /** As in both native modules, a file that cannot be decoded fails in `renderAsync`, not here. */
  manipulate(uri) {
    const image = contentsByUri.get(uri);
    let scale = 1;
    return {
      resize({ width, height }) {
        scale = width ? width / image.width : height / image.height;
      },
      async renderAsync() {
        if (!image?.format) throw new Error(`Could not load the image: ${uri}`);
        return createImageRef({
          width: Math.round(image.width * scale),
          height: Math.round(image.height * scale),
        });
      },
      release() {},
    };
  },
};
