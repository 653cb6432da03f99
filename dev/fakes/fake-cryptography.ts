import type { Cryptography } from '@/types/capabilities';
import { md5, sha1 } from '@noble/hashes/legacy';
import { sha256 } from '@noble/hashes/sha2';

const HASH_FUNCTIONS = { 'MD5': md5, 'SHA-1': sha1, 'SHA-256': sha256 };

/** Real digests in plain JavaScript, for Node and browsers. The random bytes are not secure. */
export function createFakeCryptography(): Cryptography {
  return {
    getRandomBytes: byteCount => Uint8Array.from({ length: byteCount }, () => Math.random() * 256),
    computeDigest: async (algorithm, bytes) => HASH_FUNCTIONS[algorithm](bytes),
  };
}
