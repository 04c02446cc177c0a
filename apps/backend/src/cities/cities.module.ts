import { Module } from '@nestjs/common';
import { Cities } from './cities';
import { CitiesController } from './cities.controller';

@Module({ controllers: [CitiesController], providers: [Cities], exports: [Cities] })
export class CitiesModule {}
