import { File, OpenFile, PreopenDirectory } from '@bjorn3/browser_wasi_shim';
import { createWasi, instantiateCommand, type FliteProgram, type WasiCommand } from './fliteProgram.ts';

interface FliteOutput {
  wavFile: Uint8Array;
  /** The phones that were spoken, separated by spaces, with "pau" for a pause. */
  phones: string;
}

/** Flite falls back to another voice without an error when it does not know the name. */
export type FliteVoice = 'slt' | 'rms';

const OUTPUT_FILE_NAME = 'output.wav';

/** Runs the Flite command on the calling thread. */
export class FliteEngine {
  private readonly wasi = createWasi();
  private command: WasiCommand;

  constructor(private readonly program: FliteProgram) {
    this.command = instantiateCommand(program.wasmModule, this.wasi);
  }

  /** `text` must come from normalizeForFlite. */
  speakText(text: string, voice: FliteVoice): FliteOutput {
    const consoleFile = new File([]);
    const outputFile = new File([]);
    const standardStreams = [new File([]), consoleFile, new File([])].map((file) => new OpenFile(file));
    this.wasi.fds = [
      ...standardStreams,
      new PreopenDirectory('.', new Map([[OUTPUT_FILE_NAME, outputFile]])),
    ];
    this.wasi.args = ['flite', '-voice', voice, '-ps', '-t', text, '-o', OUTPUT_FILE_NAME];
    this.runCommand();
    return { wavFile: outputFile.data, phones: new TextDecoder().decode(consoleFile.data).trim() };
  }

  private runCommand(): void {
    const { wasmModule, initialMemory } = this.program;
    // A command expects fresh memory. Resetting it avoids allocating a new instance for each utterance.
    new Uint8Array(this.command.exports.memory.buffer).fill(0, initialMemory.length).set(initialMemory);
    try {
      const exitCode = this.wasi.start(this.command);
      if (exitCode !== 0) throw new Error(`Flite exited with code ${exitCode}`);
    } catch (error) {
      // An aborted run leaves the stack pointer, which is not in linear memory, at the wrong address.
      this.command = instantiateCommand(wasmModule, this.wasi);
      throw error;
    }
  }
}
