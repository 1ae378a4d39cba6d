import type { AudioClip } from './clips';

const FORMAT_TAGS = { pcm: 1, muLaw: 7 };
const MU_LAW_BIAS = 0x84;
const MU_LAW_MAX_MAGNITUDE = 32_635;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value);
  return bytes;
}

/** RIFF pads each chunk to an even length. */
function encodeChunk(id: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(id), encodeUint32(body.length), body, Buffer.alloc(body.length % 2)]);
}

function encodeFormat(formatTag: number, sampleRate: number, bytesPerSample: number): Buffer {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(formatTag, 0);
  format.writeUInt16LE(1, 2);
  format.writeUInt32LE(sampleRate, 4);
  format.writeUInt32LE(sampleRate * bytesPerSample, 8);
  format.writeUInt16LE(bytesPerSample, 12);
  format.writeUInt16LE(bytesPerSample * 8, 14);
  return format;
}

function convertToInt16(sample: number): number {
  return Math.round(Math.max(-1, Math.min(1, sample)) * 0x7fff);
}

/** ITU-T G.711: a sign bit, a 3-bit exponent and a 4-bit mantissa, inverted. */
function convertToMuLaw(sample: number): number {
  const value = convertToInt16(sample);
  const magnitude = Math.min(Math.abs(value), MU_LAW_MAX_MAGNITUDE) + MU_LAW_BIAS;
  const exponent = 24 - Math.clz32(magnitude);
  const mantissa = (magnitude >> (exponent + 3)) & 0x0f;
  return ~((value < 0 ? 0x80 : 0) | (exponent << 4) | mantissa) & 0xff;
}

/** Returns a 16-bit PCM WAV file. */
export function encodeWav({ samples, sampleRate }: AudioClip): Buffer {
  const data = Buffer.alloc(samples.length * 2);
  samples.forEach((sample, index) => data.writeInt16LE(convertToInt16(sample), index * 2));
  return encodeChunk(
    'RIFF',
    Buffer.from('WAVE'),
    encodeChunk('fmt ', encodeFormat(FORMAT_TAGS.pcm, sampleRate, 2)),
    encodeChunk('data', data),
  );
}

/** Returns a mu-law WAV file, which has half the size of PCM and is valid as an iOS notification sound. */
export function encodeMuLawWav({ samples, sampleRate }: AudioClip): Buffer {
  const emptyFormatExtension = Buffer.alloc(2);
  return encodeChunk(
    'RIFF',
    Buffer.from('WAVE'),
    encodeChunk('fmt ', encodeFormat(FORMAT_TAGS.muLaw, sampleRate, 1), emptyFormatExtension),
    encodeChunk('fact', encodeUint32(samples.length)),
    encodeChunk('data', Buffer.from(samples.map(convertToMuLaw))),
  );
}
