import type { AudioClip } from './clips';

/** Decodes an MP3 file and mixes it to mono. */
export async function decodeMp3(bytes: Uint8Array): Promise<AudioClip> {
  const { MPEGDecoder } = await import('mpg123-decoder');
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, samplesDecoded, sampleRate } = decoder.decode(bytes);
  decoder.free();
  if (samplesDecoded === 0) throw new Error(`bytes (${bytes.length} in all) contain no MP3 frame`);

  // The decoder always returns two channels.
  const [left, right] = channelData;
  return { samples: left.map((sample, index) => (sample + right[index]) / 2), sampleRate };
}
