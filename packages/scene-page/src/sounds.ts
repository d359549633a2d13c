import type { SceneEffect } from '@twosharp/protocol/scene';

/** Indexed by `Twosharp.Scenes.Waveform`. The value after these is noise. */
const OSCILLATOR_TYPES: OscillatorType[] = ['sine', 'triangle', 'square', 'sawtooth'];
const MAXIMUM_VOICE_COUNT = 8;
const VOLUME = 0.12;
const ATTACK_SECONDS = 0.005;

/** Generates a scene's sounds with Web Audio. */
export class SoundPlayer {
  private context: AudioContext | null = null;
  private noise: AudioBuffer | null = null;
  private voiceCount = 0;
  private hasUserGesture = false;
  private isUsed = false;

  /** Call it inside a user gesture: web views start audio only after one. A silent scene never opens the device. */
  unlock(): void {
    this.hasUserGesture = true;
    if (this.isUsed) this.resumeContext();
  }

  suspend(): void {
    void this.context?.suspend();
  }

  play(sound: Extract<SceneEffect, { kind: 'sound' }>): void {
    this.isUsed = true;
    if (!this.hasUserGesture || this.voiceCount >= MAXIMUM_VOICE_COUNT) return;
    const context = this.resumeContext();
    const startTime = context.currentTime;
    const endTime = startTime + sound.seconds;

    const envelope = new GainNode(context, { gain: 0 });
    envelope.gain.setValueAtTime(0, startTime);
    envelope.gain.linearRampToValueAtTime(VOLUME, startTime + ATTACK_SECONDS);
    envelope.gain.exponentialRampToValueAtTime(VOLUME / 100, endTime);
    envelope.connect(context.destination);

    const type = OSCILLATOR_TYPES[sound.waveform];
    const source = type
      ? new OscillatorNode(context, { type })
      : new AudioBufferSourceNode(context, { buffer: (this.noise ??= createNoise(context)), loop: true });
    // Noise has no pitch, so the frequency is the cutoff of a low-pass filter.
    const pitchedNode =
      source instanceof OscillatorNode ? source : source.connect(new BiquadFilterNode(context));
    (pitchedNode as OscillatorNode | BiquadFilterNode).frequency
      .setValueAtTime(sound.frequency, startTime)
      .exponentialRampToValueAtTime(sound.endFrequency, endTime);
    pitchedNode.connect(envelope);

    this.voiceCount++;
    source.onended = () => {
      this.voiceCount--;
      envelope.disconnect();
    };
    source.start(startTime);
    source.stop(endTime);
  }

  private resumeContext(): AudioContext {
    this.context ??= new AudioContext();
    // Resuming fails while another app or a call holds the audio device; the next sound tries again.
    if (this.context.state !== 'running') this.context.resume().catch(() => undefined);
    return this.context;
  }
}

function createNoise(context: AudioContext): AudioBuffer {
  const buffer = context.createBuffer(1, context.sampleRate / 2, context.sampleRate);
  buffer.getChannelData(0).forEach((_, index, samples) => (samples[index] = Math.random() * 4 - 2));
  return buffer;
}
