import { fromByteArray } from 'base64-js';

export async function readAsBase64(uri: string): Promise<string> {
  return fromByteArray(new Uint8Array(await (await fetch(uri)).arrayBuffer()));
}

export function discardFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
