import type { Cryptography, DigestAlgorithm } from '@/types/capabilities';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';

const ALGORITHMS: Record<DigestAlgorithm, CryptoDigestAlgorithm> = {
  'MD5': CryptoDigestAlgorithm.MD5,
  'SHA-1': CryptoDigestAlgorithm.SHA1,
  'SHA-256': CryptoDigestAlgorithm.SHA256,
};

export const cryptography: Cryptography = {
  // The library's own `getRandomBytes` can fall back to Math.random in a development build.
  getRandomBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
  computeDigest: async (algorithm, bytes) => new Uint8Array(await digest(ALGORITHMS[algorithm], new Uint8Array(bytes))),
};
