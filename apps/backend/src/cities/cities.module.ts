import { Module } from '@nestjs/common';
import { Cities } from './cities';

@Module({ providers: [Cities], exports: [Cities] })
export class CitiesModule {}
