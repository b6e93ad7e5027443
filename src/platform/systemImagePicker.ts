// Picks a photo or drawing and scales it down until it is within the limits.
import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ImagePicker } from '../services/devicePorts';

const SHRINK_FACTOR = 0.75;

export const systemImagePicker: ImagePicker = {
  async pickImage({ maxSidePx, maxByteCount }) {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return null;
    const source = await ImageManipulator.manipulate(asset.uri).renderAsync();
    // PNG keeps the transparency and the sharp lines of a drawing.
    const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;

    let scale = Math.min(1, maxSidePx / Math.max(source.width, source.height));
    for (; ; scale *= SHRINK_FACTOR) {
      const width = Math.max(1, Math.floor(source.width * scale));
      const height = Math.max(1, Math.floor(source.height * scale));
      const image = await ImageManipulator.manipulate(asset.uri)
        .resize({ width, height })
        .renderAsync();
      const { base64 } = await image.saveAsync({ format, compress: 0.85, base64: true });
      if (!base64) throw new Error('saveAsync returned no base64 data');
      const bytes = toByteArray(base64);
      if (bytes.length <= maxByteCount) return bytes;
    }
  },
};
