import type { FileExchange, PickedFile } from '@/src/core/application/ports/backup';

function createPickedFile(file: File): PickedFile {
  return { byteCount: file.size, readContent: async () => new Uint8Array(await file.arrayBuffer()) };
}

/** A download stands in for the share sheet, and a file input for the system picker. */
export const browserFileExchange: FileExchange = {
  async shareFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },

  pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    return new Promise((resolve) => {
      input.onchange = () => resolve(createPickedFile(input.files![0]));
      input.oncancel = () => resolve(null);
      input.click();
    });
  },
};
