import { toPng } from 'html-to-image';
import { createFakeFiles } from '../../files.fake.js';
import { chooseFile } from '../chooseFile.js';
import { getEmbeddedFontCss } from '../fonts.js';
import { showSystemDialog } from './showSystemDialog.js';

async function chooseFileBytes() {
  const file = await chooseFile();
  return file && { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

async function captureView(viewRef, { width, height }) {
  return toPng(viewRef.current, {
    canvasWidth: width,
    canvasHeight: height,
    pixelRatio: 1,
    fontEmbedCSS: await getEmbeddedFontCss(),
  });
}

/** The share sheet's one destination is the browser's download directory. */
function createShareSheet(files, settings) {
  return {
    async shareFile({ uri, mimeType, fileName }) {
      if (settings.getState().shareSheet === 'failing') throw new Error('The share sheet is set to fail');
      const isImage = uri.startsWith('data:');
      const href = isImage
        ? uri
        : URL.createObjectURL(new Blob([files.readExportBytes(uri)], { type: mimeType }));
      const isConfirmed = await showSystemDialog({
        title: 'Share', message: fileName, imageUrl: isImage && href, confirmLabel: 'Save', cancelLabel: 'Cancel',
      });
      if (!isConfirmed) return 'cancelled';
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      return 'shared';
    },
  };
}

/** Returns the stand-ins that draw in the phone's frame or open a browser picker. */
export function createBrowserServices({ settings, phone }) {
  const files = createFakeFiles({
    chooseFile: chooseFileBytes, readDatabaseBytes: phone.readDatabaseBytes,
  });
  const shareSheet = createShareSheet(files, settings);
  return {
    dialogs: { confirmAction: showSystemDialog },
    files: { ...files, saveFile: async (file) => await shareSheet.shareFile(file) === 'shared' },
    imageCapture: { captureView },
    shareSheet,
  };
}
