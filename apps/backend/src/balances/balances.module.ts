import { Module } from '@nestjs/common';
import { BalancesController } from './balances.controller';
import { BalancesService } from './balances.service';
import { HistoryService } from './history.service';

@Module({ controllers: [BalancesController], providers: [BalancesService, HistoryService] })
export class BalancesModule {}
