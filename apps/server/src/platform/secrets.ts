import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  createSecretKey,
  randomBytes,
} from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

export interface Secrets {
  /** Signs access and refresh tokens. */
  signingKey: Buffer;
  /** Encrypts with AES-256-GCM. It opens only for the same owner, so it cannot be moved to another row. */
  seal(text: string, owner: string): string;
  open(sealed: string, owner: string): string;
}

export function createSecrets(signingKey: Buffer, encryptionKey: Buffer): Secrets {
  const key = createSecretKey(encryptionKey);
  return {
    signingKey,
    seal(text, owner) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(Buffer.from(owner));
      return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString(
        'base64',
      );
    },
    open(sealed, owner) {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, IV_BYTES))
        .setAAD(Buffer.from(owner))
        .setAuthTag(bytes.subarray(-TAG_BYTES));
      const text = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
      // It has no more to give, but checks the tag.
      decipher.final();
      return text.toString();
    },
  };
}

/** For storing a long random token. A password needs `hashPassword`. */
export function digestOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function signatureOf(key: Buffer, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}
