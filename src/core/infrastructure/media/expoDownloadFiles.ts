import { Directory, File, Paths, type DownloadTask } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

import { HttpStatusError, type DownloadFiles, type Transfer } from '../../application/ports/media';
import { DOWNLOADS_DIRECTORY_NAME } from '../../domain/media/paths';

function getFile(name: string): File {
  return new File(Paths.document, DOWNLOADS_DIRECTORY_NAME, name);
}

function createTransfer(url: string, name: string, onProgress: (receivedBytes: number) => void): Transfer {
  let task: DownloadTask | undefined;

  function startOrResume(): Promise<File | null> {
    // iOS gives no resume data for a task that was paused before its first bytes.
    if (task?.state === 'paused' && task.savable().resumeData) return task.resumeAsync();
    task = File.createDownloadTask(url, getFile(name), {
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return task.downloadAsync();
  }

  return {
    async run() {
      try {
        return (await startOrResume()) ? 'completed' : 'paused';
      } catch (error) {
        // Both platforms give the status only in the message.
        const status = /HTTP (\d{3})/.exec(String(error))?.[1];
        throw status ? new HttpStatusError(url, Number(status)) : error;
      }
    },
    pause() {
      if (task?.state === 'active') task.pause();
    },
    cancel: () => task?.cancel(),
  };
}

export const expoDownloadFiles: DownloadFiles = {
  async listFiles() {
    const directory = new Directory(Paths.document, DOWNLOADS_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    return directory.list().map(({ name, size }) => ({ name, sizeBytes: size ?? 0 }));
  },
  getUri: (name) => getFile(name).uri,
  getFreeBytes: () => Paths.availableDiskSpace,
  async inspectFile(name) {
    // `File.md5` would block the JavaScript thread for the length of the file.
    const info = await getInfoAsync(getFile(name).uri, { md5: true });
    if (!info.exists || !info.md5) throw new Error(`name must be a readable file, received ${name}`);
    return { sizeBytes: info.size, md5: info.md5 };
  },
  renameFile: (name, newName) => getFile(name).move(getFile(newName), { overwrite: true }),
  async deleteFile(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
  createTransfer,
};
