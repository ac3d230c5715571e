import { Platform } from 'react-native';
import Share from 'react-native-share';

const FILE_EXTENSION_PATTERN = /\.\w+$/;

export const shareSheet = {
  /**
   * Shares uri and any companionUris, and resolves to 'shared' or 'cancelled'. fileName names a
   * data URI; a file keeps its own name.
   */
  async shareFile({
    uri, mimeType, fileName, companionUris = [],
  }) {
    const { success } = await Share.open({
      ...(companionUris.length === 0 ? { url: uri } : { urls: [uri, ...companionUris] }),
      type: mimeType,
      // On Android, react-native-share appends the extension of mimeType.
      filename: Platform.OS === 'android' ? fileName.replace(FILE_EXTENSION_PATTERN, '') : fileName,
      // Its FileProvider covers the internal cache directory only.
      useInternalStorage: true,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
};
