import { getRandomValues } from "expo-crypto";
import uuid from "react-native-uuid";

/** Creates a UUID from secure random bytes; the library's default is Math.random. */
export function createId(): string {
  return uuid.v4({ random: [...getRandomValues(new Uint8Array(16))] });
}
