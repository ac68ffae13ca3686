import {
  randomBytes,
  type ScryptOptions,
  scrypt,
  timingSafeEqual,
} from "node:crypto";
import { promisify } from "node:util";

const deriveScryptKey = promisify<
  string,
  string,
  number,
  ScryptOptions,
  Buffer
>(scrypt);

const SCRYPT_PARAMETERS = { N: 2 ** 15, r: 8, p: 3 };
const KEY_LENGTH = 32;
const MAX_MEMORY_BYTES = 256 * 1024 * 1024;

function deriveKey(
  password: string,
  salt: string,
  parameters: ScryptOptions,
): Promise<Buffer> {
  return deriveScryptKey(password.normalize("NFKC"), salt, KEY_LENGTH, {
    ...parameters,
    maxmem: MAX_MEMORY_BYTES,
  });
}

/** Returns "scrypt:N:r:p:salt:key", so that stored hashes outlive a cost change. */
export async function hashPassword(password: string): Promise<string> {
  const { N, r, p } = SCRYPT_PARAMETERS;
  const salt = randomBytes(16).toString("hex");
  const key = await deriveKey(password, salt, SCRYPT_PARAMETERS);
  return ["scrypt", N, r, p, salt, key.toString("hex")].join(":");
}

/** Takes as long without `passwordHash`, so that timing reveals no account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  const [, N, r, p, salt = "", expectedKey = ""] = passwordHash.split(":");
  const key = await deriveKey(password, salt, {
    N: Number(N),
    r: Number(r),
    p: Number(p),
  });
  return timingSafeEqual(key, Buffer.from(expectedKey, "hex"));
}
