import { simulateSlowEngine } from '@/scripts/bench/simulateSlowEngine';
import type { RecitationPorts } from '@/src/core/application/ports/recitation';
import { RecitationListener } from '@/src/core/application/recitation/RecitationListener';
import { AudioWindows } from '@/src/core/domain/recitation/AudioWindows';
import { countSamples, resample } from '@/src/core/domain/recitation/pcm';
import { MINUTE_MS } from '@/src/core/domain/time/civilDate';
import { createFakeRecitationPorts } from '@/test/fakes/recitation';

const MODEL_URI = 'file:///model.bin';

describe('a slow engine', () => {
  it('gets one call at a time', async () => {
    expect((await simulateSlowEngine(2 * MINUTE_MS, 3000)).maxConcurrentCallCount).toBe(1);
  });

  it('hears every word within three calls at 3 s a call', async () => {
    const { missedWordCount, maxLagMs } = await simulateSlowEngine(5 * MINUTE_MS, 3000);
    expect(missedWordCount).toBe(0);
    expect(maxLagMs).toBeLessThan(10_000);
  });

  it('leaves a bounded amount of audio in memory when it can never catch up', async () => {
    expect((await simulateSlowEngine(10 * MINUTE_MS, 2 * MINUTE_MS)).maxHeldSeconds).toBeLessThan(80);
  });
});

describe('RecitationListener', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startListener(overrides: Partial<RecitationPorts> = {}) {
    const ports = createFakeRecitationPorts();
    const onTranscript = jest.fn();
    const listener = new RecitationListener({ ...ports, ...overrides }, onTranscript);
    listener.start(MODEL_URI);
    await jest.advanceTimersByTimeAsync(0);
    return { listener, onTranscript, speech: ports.speech };
  }

  it('sends no silence to the engine', async () => {
    const { onTranscript } = await startListener();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(onTranscript).not.toHaveBeenCalled();
  });

  it('finalises an utterance after a second of silence', async () => {
    const { onTranscript, speech } = await startListener();
    speech.speak('one two');
    await jest.advanceTimersByTimeAsync(1700);
    expect(onTranscript.mock.calls).toEqual([
      ['one two', 'partial'],
      ['one two', 'final'],
    ]);
  });

  it('transcribes the last words on Stop', async () => {
    const { listener, onTranscript, speech } = await startListener();
    speech.speak('one');
    await jest.advanceTimersByTimeAsync(300);
    await listener.finish();
    expect(onTranscript.mock.calls).toEqual([['one', 'final']]);
  });

  it('does not transcribe discarded audio', async () => {
    const { listener, onTranscript, speech } = await startListener();
    speech.speak('one');
    await jest.advanceTimersByTimeAsync(300);
    listener.discardAudio();
    await listener.finish();
    expect(onTranscript).not.toHaveBeenCalled();
  });

  it('pauses when buffers stop arriving', async () => {
    const { listener, speech } = await startListener();
    speech.isStreamDead = true;
    await jest.advanceTimersByTimeAsync(3000);
    expect(listener.status.getState()).toBe('interrupted');
  });

  it('pauses when the microphone is in use', async () => {
    const { microphone } = createFakeRecitationPorts();
    microphone.startStream = () => Promise.reject(new Error('in use'));
    const { listener } = await startListener({ microphone });
    expect(listener.status.getState()).toBe('microphoneFailed');
  });

  it('pauses when the engine fails', async () => {
    const recognizer = {
      transcribe: () => Promise.reject(new Error('failed')),
      release: async () => undefined,
    };
    const { listener, speech } = await startListener({ loadSpeechRecognizer: async () => recognizer });
    speech.speak('one two');
    await jest.advanceTimersByTimeAsync(600);
    expect(listener.status.getState()).toBe('recognitionFailed');
  });

  it('finishes although the engine never returns', async () => {
    const recognizer = {
      transcribe: () => new Promise<string>(() => undefined),
      release: async () => undefined,
    };
    const { listener, speech } = await startListener({ loadSpeechRecognizer: async () => recognizer });
    speech.speak('one two');
    await jest.advanceTimersByTimeAsync(600);
    const finished = listener.finish();
    await jest.advanceTimersByTimeAsync(30_000);
    await expect(finished).resolves.toBeUndefined();
  });

  it('transcribes the last words and then frees the model on a pause', async () => {
    const { listener, onTranscript, speech } = await startListener();
    speech.speak('one');
    await jest.advanceTimersByTimeAsync(300);
    listener.pause('interrupted');
    await jest.advanceTimersByTimeAsync(0);
    expect(onTranscript.mock.calls).toEqual([['one', 'final']]);
    expect(speech.loadedModelCount).toBe(0);
  });

  it('resumes with a newly loaded model after the engine fails', async () => {
    const loadSpeechRecognizer = jest.fn(async () => ({
      transcribe: () => Promise.reject(new Error('failed')),
      release: async () => undefined,
    }));
    const { listener, speech } = await startListener({ loadSpeechRecognizer });
    speech.speak('one two');
    await jest.advanceTimersByTimeAsync(600);
    listener.start(MODEL_URI);
    await jest.advanceTimersByTimeAsync(0);
    expect(loadSpeechRecognizer).toHaveBeenCalledTimes(2);
  });

  it('loads no second model while that of the previous screen is loading', async () => {
    const ports = createFakeRecitationPorts();
    ports.loadSpeechRecognizer = async () => {
      const recognizer = await ports.speech.loadRecognizer();
      await new Promise((resolve) => setTimeout(resolve, 2000));
      return recognizer;
    };
    const previousListener = new RecitationListener(ports, jest.fn());
    previousListener.start(MODEL_URI);
    await jest.advanceTimersByTimeAsync(500);
    previousListener.release();
    new RecitationListener(ports, jest.fn()).start(MODEL_URI);
    await jest.advanceTimersByTimeAsync(500);
    expect(ports.speech.loadedModelCount).toBe(1);
  });

  it('opens one stream when paused and resumed during the start', async () => {
    const ports = createFakeRecitationPorts();
    const listener = new RecitationListener(ports, jest.fn());
    listener.start(MODEL_URI);
    listener.pause('paused');
    listener.start(MODEL_URI);
    await jest.advanceTimersByTimeAsync(0);
    expect([listener.status.getState(), ports.speech.openStreamCount]).toEqual(['listening', 1]);
  });

  it('frees the microphone and the model when released during the start', async () => {
    const ports = createFakeRecitationPorts();
    const listener = new RecitationListener(ports, jest.fn());
    listener.start(MODEL_URI);
    listener.release();
    await jest.advanceTimersByTimeAsync(0);
    expect(ports.speech).toMatchObject({ openStreamCount: 0, loadedModelCount: 0 });
  });
});

describe('the silence gate', () => {
  function appendAudio(windows: AudioWindows, rms: number, durationMs: number) {
    for (let timeMs = 0; timeMs < durationMs; timeMs += 100)
      windows.append(new Int16Array(countSamples(100)), rms);
  }

  it('keeps a quiet voice that is held for a whole breath', () => {
    const windows = new AudioWindows();
    appendAudio(windows, 20, 1000);
    appendAudio(windows, 150, 15_000);
    windows.endUtterance();
    expect(windows.takeWindow()?.samples.length).toBeGreaterThanOrEqual(countSamples(15_000));
  });

  it('does not take the room for speech after the zeros of a starting microphone', () => {
    const windows = new AudioWindows();
    appendAudio(windows, 0, 200);
    appendAudio(windows, 120, 3000);
    expect(windows.takeWindow()).toBeNull();
  });
});

it('resamples 48 kHz audio to 16 kHz', () => {
  expect([...resample(Int16Array.of(3, 6, 9, -30, -60, -90), 48_000)]).toEqual([6, -60]);
});
