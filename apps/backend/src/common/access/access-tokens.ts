import { MINUTE_MS, SECOND_MS } from '@loyalty/shared/rules/time';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { Clock } from '../clock';

const LIFETIME_MS = 15 * MINUTE_MS;

export interface Caller {
  userId: string;
  sessionId: string;
}

@Injectable()
export class AccessTokens {
  constructor(
    private readonly jwt: JwtService,
    private readonly clock: Clock,
  ) {}

  issue({ userId, sessionId }: Caller): string {
    const iat = this.seconds();
    return this.jwt.sign({ sub: userId, sid: sessionId, iat, exp: iat + LIFETIME_MS / SECOND_MS });
  }

  /** Whom a token names, unless it is forged or has expired. */
  read(token: string): Caller | undefined {
    try {
      const claims = this.jwt.verify<{ sub: string; sid: string }>(token, {
        algorithms: ['HS256'],
        clockTimestamp: this.seconds(),
      });
      return { userId: claims.sub, sessionId: claims.sid };
    } catch {
      return undefined;
    }
  }

  private seconds(): number {
    return Math.floor(this.clock.now().getTime() / SECOND_MS);
  }
}
