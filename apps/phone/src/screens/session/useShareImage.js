import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext.js';

/** Takes `{ width, height, fileName }`, and shares the view of viewRef as a PNG of that size. */
export function useShareImage(viewRef) {
  const { imageCapture, shareSheet } = useServices();
  return useMutation({
    mutationFn: async ({ width, height, fileName }) => {
      const uri = await imageCapture.captureView(viewRef, { width, height });
      return shareSheet.shareFile({ uri, mimeType: 'image/png', fileName });
    },
  });
}
