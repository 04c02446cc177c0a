import { emailTaken, profileChanged, type User } from '@loyalty/shared/contracts/auth';
import { rooms } from '@loyalty/shared/contracts/live';
import { QR_TOKEN_LENGTH, SHORT_CODE_LENGTH } from '@loyalty/shared/rules/codes';
import { tierForVisits } from '@loyalty/shared/rules/tiers';
import type { Language } from '@loyalty/shared/wording';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database, isUniqueViolation, type Store } from '../common/database/database';
import { statement } from '../common/database/sql';
import { Live } from '../common/live/live';
import { randomCode } from '../common/privacy/cards';
import { Vault } from '../common/privacy/vault';
import { found, Refused } from '../common/refused';

export interface NewUser {
  email: string;
  displayName: string;
  passwordHash: string | null;
  language: Language;
}

const lockUser = statement<[userId: string]>('SELECT id FROM users WHERE id = $1::uuid FOR NO KEY UPDATE');

@Injectable()
export class Users {
  constructor(
    private readonly database: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly live: Live,
  ) {}

  async create({ email, displayName, passwordHash, language }: NewUser): Promise<string> {
    try {
      return await this.database.transaction(async (store) => {
        const { id } = await store.prisma.user.create({
          data: {
            nameCipher: this.vault.encrypt(displayName),
            emailCipher: this.vault.encrypt(email),
            emailHash: this.vault.hash('email', email),
            passwordHash,
            language,
            createdAt: this.clock.now(),
          },
        });
        await this.issueCard(store, id);
        return id;
      });
    } catch (error) {
      throw isUniqueViolation(error) ? new Refused(emailTaken, undefined, ['email']) : error;
    }
  }

  async read(userId: string): Promise<User> {
    const { user, ...card } = found(
      await this.database.prisma.card.findFirst({
        where: { userId, retiredAt: null },
        include: { user: true },
      }),
    );
    return {
      id: user.id,
      displayName: this.vault.decrypt(found(user.nameCipher)),
      qrToken: this.vault.decrypt(card.qrTokenCipher),
      shortCode: this.vault.decrypt(card.shortCodeCipher),
      tier: tierForVisits(user.totalVisits),
      totalVisits: user.totalVisits,
      email: this.vault.decrypt(user.emailCipher),
      phone: this.vault.decrypt(user.phoneCipher),
      language: user.language as Language,
      cardSpending: user.cardSpending,
    };
  }

  async update(
    userId: string,
    changes: Partial<Pick<User, 'displayName' | 'language' | 'cardSpending'>>,
  ): Promise<User> {
    const { displayName, ...plain } = changes;
    await this.database.prisma.user.update({
      where: { id: userId },
      data: { ...plain, nameCipher: displayName && this.vault.encrypt(displayName) },
    });
    return this.announce(userId);
  }

  async replaceCard(userId: string): Promise<User> {
    await this.database.transaction(async (store) => {
      await store.query(lockUser, userId);
      await store.prisma.card.updateMany({
        where: { userId, retiredAt: null },
        data: { retiredAt: this.clock.now() },
      });
      await this.issueCard(store, userId);
    });
    return this.announce(userId);
  }

  private announce(userId: string): Promise<User> {
    this.live.send(rooms.user(userId), profileChanged, {});
    return this.read(userId);
  }

  private async issueCard(store: Store, userId: string): Promise<void> {
    const qrToken = randomCode(QR_TOKEN_LENGTH);
    const shortCode = randomCode(SHORT_CODE_LENGTH);
    const { count } = await store.prisma.card.createMany({
      skipDuplicates: true,
      data: {
        userId,
        qrTokenHash: this.vault.hash('card', qrToken),
        shortCodeHash: this.vault.hash('card', shortCode),
        qrTokenCipher: this.vault.encrypt(qrToken),
        shortCodeCipher: this.vault.encrypt(shortCode),
        issuedAt: this.clock.now(),
      },
    });
    // Forty bits of short code do collide among millions of cards.
    if (count === 0) await this.issueCard(store, userId);
  }
}
