// Synthesises the files in `assets/sounds/`. Run it with `npx tsx scripts/generateSounds.ts`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.85 * 0x7fff;
/** The attack and release of each tone, without which it would start and end with a click. */
const RAMP_MS = 5;

interface Tone {
  /** Zero is silence. */
  frequencyHz: number;
  durationMs: number;
  /** Odd harmonics above the fundamental. They make a low tone audible on a phone's speaker. */
  overtoneCount?: number;
}

/** The sounds differ in pitch, contour and rhythm, so that they can be told apart on a noisy site. */
const SOUNDS: Record<string, Tone[]> = {
  added: [
    { frequencyHz: 1568, durationMs: 55 },
    { frequencyHz: 2349, durationMs: 95 },
  ],
  duplicate: [
    { frequencyHz: 988, durationMs: 60 },
    { frequencyHz: 0, durationMs: 55 },
    { frequencyHz: 988, durationMs: 60 },
  ],
  refused: [
    { frequencyHz: 330, durationMs: 150, overtoneCount: 4 },
    { frequencyHz: 0, durationMs: 30 },
    { frequencyHz: 233, durationMs: 240, overtoneCount: 4 },
  ],
  warning: [
    { frequencyHz: 1319, durationMs: 120, overtoneCount: 1 },
    { frequencyHz: 932, durationMs: 120, overtoneCount: 1 },
    { frequencyHz: 1319, durationMs: 120, overtoneCount: 1 },
    { frequencyHz: 932, durationMs: 120, overtoneCount: 1 },
  ],
  tick: [{ frequencyHz: 2093, durationMs: 30 }],
};

function synthesizeTone({ frequencyHz, durationMs, overtoneCount = 0 }: Tone): number[] {
  return Array.from({ length: Math.round((durationMs * SAMPLE_RATE_HZ) / 1000) }, (_value, sampleIndex) => {
    const timeMs = (sampleIndex * 1000) / SAMPLE_RATE_HZ;
    const phase = (2 * Math.PI * frequencyHz * timeMs) / 1000;
    let level = 0;
    for (let harmonic = 1; harmonic <= 2 * overtoneCount + 1; harmonic += 2) {
      level += Math.sin(harmonic * phase) / harmonic;
    }
    const envelope = Math.min(1, timeMs / RAMP_MS, (durationMs - timeMs) / RAMP_MS);
    return Math.round(level * envelope * PEAK_AMPLITUDE);
  });
}

/** Returns a mono 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const headerLength = 44;
  const file = Buffer.alloc(headerLength + samples.length * BYTES_PER_SAMPLE);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Length of the format chunk.
  file.writeUInt16LE(1, 20); // PCM.
  file.writeUInt16LE(1, 22); // Channel count.
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - headerLength, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, headerLength + index * BYTES_PER_SAMPLE));
  return file;
}

for (const [name, tones] of Object.entries(SOUNDS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(tones.flatMap(synthesizeTone)));
}
