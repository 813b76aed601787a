export interface Random {
  createUuid(): string;
  /** Returns bytes from a cryptographically secure source. */
  getRandomBytes(byteCount: number): Uint8Array;
}
