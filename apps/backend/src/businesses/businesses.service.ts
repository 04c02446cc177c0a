import {
  tooManyBranches,
  unknownPlace,
  type BusinessChanges,
  type BusinessSettings,
  type NewBranch,
  type NewBusiness,
} from '@loyalty/shared/contracts/businesses';
import { rooms } from '@loyalty/shared/contracts/live';
import { workplacesChanged } from '@loyalty/shared/contracts/workplaces';
import { PLAN_CAPS, planStatusAt, TRIAL_MS } from '@loyalty/shared/rules/plans';
import { Injectable } from '@nestjs/common';
import { Cities } from '../cities/cities';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Limits } from '../common/limits';
import { Live } from '../common/live/live';
import { found, Refused } from '../common/refused';
import { MapAnnouncer } from '../discovery/map-announcer';

const MAX_BUSINESSES_OWNED = 100;

type PlacedBranch = Omit<BusinessSettings['branches'][number], 'id'>;

@Injectable()
export class BusinessesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly cities: Cities,
    private readonly limits: Limits,
    private readonly live: Live,
    private readonly map: MapAnnouncer,
  ) {}

  async create(ownerId: string, { branches, ...profile }: NewBusiness): Promise<BusinessSettings> {
    const cap = PLAN_CAPS[profile.planId].branches;
    if (cap !== null && branches.length > cap) throw new Refused(tooManyBranches, { cap }, ['planId']);
    const placed = await Promise.all(branches.map((branch, index) => this.place(branch, index)));
    const createdAt = this.clock.now();
    const lapsesAt = new Date(createdAt.getTime() + TRIAL_MS);

    const businessId = await this.database.transaction(async ({ prisma }) => {
      const owned = await prisma.business.count({ where: { ownerId, deletedAt: null } });
      this.limits.checkQuota(owned, MAX_BUSINESSES_OWNED);
      const { id } = await prisma.business.create({
        data: { ...profile, ownerId, planStatus: 'trial', lapsesAt, createdAt },
      });
      await prisma.branch.createMany({
        data: placed.map((branch) => ({ ...branch, businessId: id, createdAt })),
      });
      return id;
    });
    this.live.rolesChanged(ownerId);
    this.map.businessChanged(businessId);
    return this.read(businessId);
  }

  async update(businessId: string, changes: BusinessChanges): Promise<BusinessSettings> {
    await this.database.prisma.business.update({ where: { id: businessId }, data: changes });
    this.live.send(rooms.counters(businessId), workplacesChanged, {});
    this.map.businessChanged(businessId);
    return this.read(businessId);
  }

  async read(businessId: string): Promise<BusinessSettings> {
    const { planStatus, lapsesAt, ...business } = found(
      await this.database.prisma.business.findUnique({
        where: { id: businessId },
        select: {
          id: true,
          name: true,
          category: true,
          description: true,
          planId: true,
          planStatus: true,
          lapsesAt: true,
          branches: {
            where: { removedAt: null },
            orderBy: { seq: 'asc' },
            select: { id: true, name: true, address: true, lat: true, lng: true, timeZone: true },
          },
        },
      }),
    );
    return {
      ...business,
      planStatus: planStatusAt(planStatus, lapsesAt, this.clock.now()),
      lapsesAt: lapsesAt?.toISOString() ?? null,
    };
  }

  private async place({ name, address, lat, lng }: NewBranch, index: number): Promise<PlacedBranch> {
    if (typeof lat === 'number' && typeof lng === 'number')
      return { name, address, lat, lng, timeZone: (await this.cities.nearest(lat, lng)).timeZone };
    const city = await this.cities.geocode(address);
    if (!city) throw new Refused(unknownPlace, undefined, [`branches.${index}.address`]);
    return { name, address, lat: city.lat, lng: city.lng, timeZone: city.timeZone };
  }
}
