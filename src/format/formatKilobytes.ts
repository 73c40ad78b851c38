const BYTES_PER_KILOBYTE = 1000;

export function formatKilobytes(byteCount: number): string {
  return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
}
