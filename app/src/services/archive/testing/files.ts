export function fileInMemory() {
  const pieces = [];
  return {
    start: async () => ({
      append: async (bytes) => void pieces.push(bytes),
      handOver: async () => true,
      discard: async () => void pieces.splice(0),
    }),
    bytes: () => new Uint8Array(Buffer.concat(pieces)),
  };
}

export const pickedBytes = (bytes) => ({
  name: 'picked',
  size: bytes.length,
  read: async (start, length) => new Uint8Array(bytes.subarray(start, start + length)),
  close: async () => undefined,
});
