import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

// Plain nanoid() needs a global crypto, which Hermes lacks.
export const newId: () => string = customRandom(urlAlphabet, 21, (size) =>
  getRandomValues(new Uint8Array(size)),
);
