import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller';
import { Passwords } from './passwords';
import { Sessions } from './sessions';
import { Users } from './users';

@Module({
  controllers: [AuthController],
  providers: [Users, Sessions, Passwords],
  exports: [Users, Sessions],
})
export class AuthModule {}
