// Writes the alarm sound: a rising four-note chime, as 16-bit mono PCM.
import { writeFileSync } from 'node:fs'

const SAMPLE_RATE_HZ = 16_000
const PHRASE_SECONDS = 2
/** iOS plays the file once and ignores one longer than 30 s. Android loops it. */
const PHRASE_COUNT = 8

const NOTES = [
    { startSeconds: 0, frequencyHz: 784 },
    { startSeconds: 0.18, frequencyHz: 987.8 },
    { startSeconds: 0.36, frequencyHz: 1174.7 },
    { startSeconds: 0.72, frequencyHz: 1568 },
]

/** A struck bar: a 4 ms attack, then a fundamental and an overtone that decays faster. */
function getNoteAmplitude(frequencyHz: number, seconds: number): number {
    if (seconds < 0) return 0
    const phase = 2 * Math.PI * frequencyHz * seconds
    const fundamental = Math.sin(phase) * Math.exp(-5 * seconds)
    const overtone = 0.3 * Math.sin(3 * phase) * Math.exp(-12 * seconds)
    return Math.min(1, seconds / 0.004) * (fundamental + overtone)
}

function synthesizePhrase(): Buffer {
    const amplitudes = Array.from({ length: PHRASE_SECONDS * SAMPLE_RATE_HZ }, (_, index) =>
        NOTES.reduce(
            (sum, note) =>
                sum +
                getNoteAmplitude(note.frequencyHz, index / SAMPLE_RATE_HZ - note.startSeconds),
            0,
        ),
    )
    const gain = (0.95 * 2 ** 15) / Math.max(...amplitudes.map(Math.abs))
    const samples = Buffer.alloc(amplitudes.length * 2)
    amplitudes.forEach((amplitude, index) =>
        samples.writeInt16LE(Math.round(amplitude * gain), index * 2),
    )
    return samples
}

function encodeWave(samples: Buffer): Buffer {
    const header = Buffer.alloc(44)
    header.write('RIFF', 0)
    header.writeUInt32LE(36 + samples.length, 4)
    header.write('WAVEfmt ', 8)
    header.writeUInt32LE(16, 16) // Format chunk size
    header.writeUInt16LE(1, 20) // PCM
    header.writeUInt16LE(1, 22) // Channel count
    header.writeUInt32LE(SAMPLE_RATE_HZ, 24)
    header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28) // Bytes per second
    header.writeUInt16LE(2, 32) // Bytes per sample
    header.writeUInt16LE(16, 34) // Bits per sample
    header.write('data', 36)
    header.writeUInt32LE(samples.length, 40)
    return Buffer.concat([header, samples])
}

const phrases = Array<Buffer>(PHRASE_COUNT).fill(synthesizePhrase())
writeFileSync('assets/sounds/hourmark_alarm.wav', encodeWave(Buffer.concat(phrases)))
