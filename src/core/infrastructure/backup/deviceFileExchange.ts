import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../../application/ports/backup';

export const deviceFileExchange: FileExchange = {
  /** The receiving app may read the file after the share sheet has closed, so it stays until the next export. */
  async shareFile(fileName, content) {
    const exportDirectory = new Directory(Paths.cache, 'export');
    if (exportDirectory.exists) exportDirectory.delete();
    exportDirectory.create();
    const file = new File(exportDirectory, fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  /** Offers every type, because Android's providers often label a JSON file as plain text or binary. */
  async pickFile() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return file && { byteCount: file.size, readContent: () => file.bytes() };
  },
};
