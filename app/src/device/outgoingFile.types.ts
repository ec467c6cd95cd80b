/** A file for the user to take out of the app, written a piece at a time. */
export interface OutgoingFile {
  append(bytes: Uint8Array): Promise<void>;
  /** Opens the share sheet, or starts a download. False if the user backs out, null if unknown. */
  handOver(): Promise<boolean | null>;
  discard(): Promise<void>;
}

export type StartOutgoingFile = (name: string, mimeType: string) => Promise<OutgoingFile>;
