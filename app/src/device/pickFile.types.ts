/** A file that the user chose. It is read in ranges, so that a large one is never held whole. */
export interface PickedFile {
  name: string;
  size: number;
  /** Gives fewer bytes where the file ends sooner. */
  read(start: number, length: number): Promise<Uint8Array>;
  /** Lets go of the app's own copy. The user's file stays. */
  close(): Promise<void>;
}
