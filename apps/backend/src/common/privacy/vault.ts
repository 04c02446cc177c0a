import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import type { Keys } from './keys';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const HASH_LENGTH = 22;

function derive(secret: string, purpose: string): KeyObject {
  return createSecretKey(Buffer.from(hkdfSync('sha256', Buffer.from(secret, 'base64'), '', purpose, 32)));
}

function nameOf(secret: string): string {
  return derive(secret, 'name').export().toString('hex', 0, 4);
}

/** Encrypts personal data, and makes the keyed hashes through which it is found. */
export class Vault {
  /** Oldest first. A name gives nothing of its key away. */
  readonly keyNames: string[];
  readonly tokenKey: KeyObject;
  private readonly cipherKeys: Map<string, KeyObject>;
  private readonly hashKey: KeyObject;

  constructor({ dataKeys, tokenKey }: Keys) {
    this.keyNames = dataKeys.map(nameOf);
    this.cipherKeys = new Map(dataKeys.map((secret) => [nameOf(secret), derive(secret, 'cipher')]));
    this.hashKey = derive(dataKeys[0] as string, 'hash');
    this.tokenKey = derive(tokenKey, 'token');
  }

  /** `<key name>.<nonce, ciphertext and tag in base64url>` */
  encrypt(text: string): string {
    const keyName = this.keyNames.at(-1) as string;
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.cipherKey(keyName), nonce);
    const sealed = Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
    return `${keyName}.${sealed.toString('base64url')}`;
  }

  decrypt(ciphertext: string): string;
  decrypt(ciphertext: string | null): string | null;
  decrypt(ciphertext: string | null): string | null {
    if (ciphertext === null) return null;
    const [keyName = '', encoded = ''] = ciphertext.split('.');
    const sealed = Buffer.from(encoded, 'base64url');
    const decipher = createDecipheriv(CIPHER, this.cipherKey(keyName), sealed.subarray(0, NONCE_BYTES));
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  }

  /** `kind`, such as `email` or `card`, keeps equal texts of different kinds from matching. */
  hash(kind: string, text: string): string {
    return createHmac('sha256', this.hashKey)
      .update(`${kind}:${text}`)
      .digest('base64url')
      .slice(0, HASH_LENGTH);
  }

  private cipherKey(name: string): KeyObject {
    const key = this.cipherKeys.get(name);
    if (!key) throw new Error(`No key named ${name}`);
    return key;
  }
}
