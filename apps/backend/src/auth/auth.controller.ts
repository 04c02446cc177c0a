import {
  getMe,
  refreshSession,
  replaceCard,
  signIn,
  signOut,
  signUp,
  updateMe,
} from '@loyalty/shared/contracts/auth';
import { Controller } from '@nestjs/common';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { hashPassword, Passwords } from './passwords';
import { Sessions } from './sessions';
import { Users } from './users';

@Controller()
export class AuthController {
  constructor(
    private readonly users: Users,
    private readonly sessions: Sessions,
    private readonly passwords: Passwords,
  ) {}

  @Handles(signUp)
  async signUp({ body, language }: Call<typeof signUp>): Answer<typeof signUp> {
    const passwordHash = await hashPassword(body.password);
    return this.sessions.start(await this.users.create({ ...body, passwordHash, language }));
  }

  @Handles(signIn)
  async signIn({ body }: Call<typeof signIn>): Answer<typeof signIn> {
    return this.sessions.start(await this.passwords.identify(body.email, body.password));
  }

  @Handles(refreshSession)
  refresh({ body }: Call<typeof refreshSession>): Answer<typeof refreshSession> {
    return this.sessions.refresh(body.refreshToken);
  }

  @Handles(signOut)
  signOut({ body }: Call<typeof signOut>): Answer<typeof signOut> {
    return this.sessions.end(body.refreshToken);
  }

  @Handles(getMe)
  me({ userId }: Call<typeof getMe>): Answer<typeof getMe> {
    return this.users.read(userId);
  }

  @Handles(updateMe)
  update({ userId, body }: Call<typeof updateMe>): Answer<typeof updateMe> {
    return this.users.update(userId, body);
  }

  @Handles(replaceCard)
  replaceCard({ userId }: Call<typeof replaceCard>): Answer<typeof replaceCard> {
    return this.users.replaceCard(userId);
  }
}
