import { Module } from '@nestjs/common';
import { Awards } from './awards';
import { Corrections } from './corrections';
import { Ledger } from './ledger';
import { LedgerController } from './ledger.controller';

@Module({ controllers: [LedgerController], providers: [Ledger, Awards, Corrections], exports: [Ledger] })
export class LedgerModule {}
