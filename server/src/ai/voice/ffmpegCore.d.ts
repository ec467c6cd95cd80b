// The package has no types. These are the parts that we use.
declare module '@ffmpeg/core' {
  interface Options {
    instantiateWasm(
      imports: WebAssembly.Imports,
      ready: (made: WebAssembly.Instance) => void,
    ): void;
  }

  interface Ffmpeg {
    FS: { writeFile(path: string, bytes: Uint8Array): void; readFile(path: string): Uint8Array };
    setLogger(log: (line: { message: string }) => void): void;
    /** Runs the command line and gives its exit code. */
    exec(...args: string[]): number;
  }

  export default function createFfmpeg(options: Options): Promise<Ffmpeg>;
}
