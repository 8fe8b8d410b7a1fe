import { createJitterBuffer } from './jitterBuffer';

// TypeScript has no declarations for the audio worklet's global scope.
declare const AudioWorkletProcessor: new () => { port: MessagePort };
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

class StreamProcessor extends AudioWorkletProcessor {
  private readonly buffer = createJitterBuffer();

  constructor() {
    super();
    this.port.onmessage = ({ data }) => this.buffer.writeBlock(new Float32Array(data));
  }

  process(_inputs: unknown, [[left, right]]: [[Float32Array, Float32Array]]): boolean {
    this.buffer.readFrames(left, right);
    return true;
  }
}

registerProcessor('stream', StreamProcessor);
