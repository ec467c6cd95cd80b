export function searchPath(): string;
