import { wrongCredentials } from '@loyalty/shared/contracts/auth';
import { MINUTE_MS } from '@loyalty/shared/rules/time';
import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { Database } from '../common/database/database';
import { Limits, type RateLimit } from '../common/limits';
import { Vault } from '../common/privacy/vault';
import { Refused } from '../common/refused';

/** By account and not by address, since many customers share one shop's Wi-Fi. */
const SIGN_IN_ATTEMPTS: RateLimit = { name: 'sign-in', attempts: 10, windowMs: 15 * MINUTE_MS };

/** argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

@Injectable()
export class Passwords {
  constructor(
    private readonly database: Database,
    private readonly vault: Vault,
    private readonly limits: Limits,
  ) {}

  /** The id of the user whose email and password these are. */
  async identify(email: string, password: string): Promise<string> {
    await this.limits.consume(SIGN_IN_ATTEMPTS, email);
    const user = await this.database.prisma.user.findUnique({
      where: { emailHash: this.vault.hash('email', email) },
    });
    if (!user?.passwordHash) {
      // Takes as long as a real check, so that timing does not tell which addresses have accounts.
      await hashPassword(password);
      throw new Refused(wrongCredentials);
    }
    if (!(await verify(user.passwordHash, password))) throw new Refused(wrongCredentials);
    await this.limits.reset(SIGN_IN_ATTEMPTS, email);
    return user.id;
  }
}
