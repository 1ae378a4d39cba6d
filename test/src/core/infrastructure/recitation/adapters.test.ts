import { createRecitationPorts } from '@/src/core/infrastructure/recitation/createRecitationPorts';

const mockStream = { addListener: jest.fn(), start: jest.fn(), stop: jest.fn(), release: jest.fn() };
const mockCreateStream = jest.fn((_options: unknown) => mockStream);
const mockSetAudioMode = jest.fn();
const mockTranscribeData = jest.fn((_data: unknown, _options: unknown) => ({
  promise: Promise.resolve({ result: 'قل' }),
}));

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn((options) => mockCreateStream(options)) },
  setAudioModeAsync: (mode: unknown) => mockSetAudioMode(mode),
}));
jest.mock('whisper.rn/index', () => ({ initWhisper: async () => ({ transcribeData: mockTranscribeData }) }));

beforeEach(() => {
  jest.clearAllMocks();
  mockStream.addListener.mockReturnValue({ remove: jest.fn() });
});

it('requests 16 kHz mono int16 from the microphone', async () => {
  await createRecitationPorts().microphone.startStream(jest.fn());
  expect(mockCreateStream).toHaveBeenCalledWith({ sampleRate: 16_000, channels: 1, encoding: 'int16' });
});

it('restores the playback mode when the stream fails to start', async () => {
  mockStream.start.mockRejectedValueOnce(new Error('in use'));
  await expect(createRecitationPorts().microphone.startStream(jest.fn())).rejects.toThrow('in use');
  expect(mockSetAudioMode).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
});

it('gives Whisper the raw buffer, in Arabic, with one decoding pass and no prompt', async () => {
  const samples = Int16Array.of(1, 2);
  const recognizer = await createRecitationPorts().loadSpeechRecognizer('file:///model.bin');
  await recognizer.transcribe(samples);
  expect(mockTranscribeData).toHaveBeenCalledWith(samples.buffer, { language: 'ar', temperatureInc: 0 });
});
