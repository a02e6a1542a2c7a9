import { contentsByUri } from './fakeFileSystem';

export const JPEG_CONTENT = 'JFIF';

export const ImageManipulator = {
  /** As in both native modules, a file that cannot be decoded fails in `renderAsync`, not here. */
  manipulate: (uri) => ({
    async renderAsync() {
      if (contentsByUri.get(uri) !== JPEG_CONTENT) throw new Error(`Could not load the image: ${uri}`);
      return { release() {} };
    },
    release() {},
  }),
};
