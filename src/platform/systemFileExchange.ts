// The system's document picker and share sheet.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '../services/devicePorts';

export const systemFileExchange: FileExchange = {
  async pickFiles({ isMultiple = false } = {}) {
    // No type filter: the systems know no media type for .udt, .L5X or .der files.
    const { assets } = await getDocumentAsync({ multiple: isMultiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, byteCount: file.size, readBytes: () => file.bytes() };
    });
  },

  async shareFile(name, bytes, mimeType) {
    const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|%#]/g, '_'));
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
