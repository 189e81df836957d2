/** Half of Android's usual 48 kHz output rate. Phone speakers add little above 12 kHz. */
export const SAMPLE_RATE_HZ = 24000;

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32767;

/** Encodes `samples`, each from -1 to 1, as 16-bit mono PCM. */
export function encodeWav(samples: number[]): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size.
  wav.writeUInt16LE(1, 20); // Format tag: PCM.
  wav.writeUInt16LE(1, 22); // Channel count.
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * FULL_SCALE), getByteOffset(index));
  });
  return wav;
}

/** Reads the samples of a file that `encodeWav` wrote. */
export function decodeWav(wav: Buffer): number[] {
  const sampleCount = (wav.length - HEADER_BYTE_COUNT) / BYTES_PER_SAMPLE;
  return Array.from(
    { length: sampleCount },
    (_, index) => wav.readInt16LE(getByteOffset(index)) / FULL_SCALE,
  );
}

function getByteOffset(sampleIndex: number): number {
  return HEADER_BYTE_COUNT + sampleIndex * BYTES_PER_SAMPLE;
}
