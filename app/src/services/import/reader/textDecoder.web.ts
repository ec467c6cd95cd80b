// A browser's own TextDecoder is complete.
export {};
