import { HttpStatusError } from '@/src/core/application/ports/media';
import { expoDownloadFiles } from '@/src/core/infrastructure/media/expoDownloadFiles';

/** Follows the states of the library's `DownloadTask`, whose methods throw in any other state. */
class MockDownloadTask {
  state = 'idle';
  resumeData: string | undefined = '1024';
  resolve = (_file: object | null) => {};
  reject = (_error: Error) => {};

  downloadAsync = jest.fn(() => this.runOperation('idle'));
  resumeAsync = jest.fn(() => this.runOperation('paused'));
  savable = () => ({ resumeData: this.resumeData });

  pause() {
    this.changeState('active', 'paused');
    this.resolve(null);
  }

  private runOperation(expectedState: string) {
    this.changeState(expectedState, 'active');
    return new Promise((resolve, reject) => Object.assign(this, { resolve, reject }));
  }

  private changeState(expectedState: string, nextState: string) {
    if (this.state !== expectedState)
      throw new Error(`state must be ${expectedState}, received ${this.state}`);
    this.state = nextState;
  }
}

let mockTasks: MockDownloadTask[];

function mockCreateTask() {
  mockTasks.push(new MockDownloadTask());
  return mockTasks.at(-1);
}

jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { createDownloadTask: () => mockCreateTask() }),
  Paths: {},
}));
jest.mock('expo-file-system/legacy', () => ({}));

function startTransfer() {
  mockTasks = [];
  const transfer = expoDownloadFiles.createTransfer('https://media.test/1.mp3', '1.part', jest.fn());
  const result = transfer.run();
  return { transfer, result, task: mockTasks[0] };
}

it('resumes the task that was paused', async () => {
  const { transfer, result, task } = startTransfer();
  transfer.pause();
  await result;
  const resumedResult = transfer.run();
  task.resolve({});
  expect([await result, await resumedResult]).toEqual(['paused', 'completed']);
});

it('starts a new task when a pause gave no resume data', async () => {
  const { transfer, result, task } = startTransfer();
  task.resumeData = undefined;
  transfer.pause();
  await result;
  void transfer.run();
  expect(mockTasks.map(({ state }) => state)).toEqual(['paused', 'active']);
});

it('ignores a second pause', () => {
  const { transfer } = startTransfer();
  transfer.pause();
  expect(() => transfer.pause()).not.toThrow();
});

it.each([
  ['Android', 'Unable to download a file: HTTP 404'],
  ['iOS', 'Unable to download a file: server returned HTTP 500'],
])('reads the status from the error message of %s', async (_, message) => {
  const { result, task } = startTransfer();
  task.reject(new Error(message));
  await expect(result).rejects.toBeInstanceOf(HttpStatusError);
});

it('passes on a dropped connection unchanged', async () => {
  const { result, task } = startTransfer();
  const error = new Error('Unable to download a file: unexpected end of stream');
  task.reject(error);
  await expect(result).rejects.toBe(error);
});
