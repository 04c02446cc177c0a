import { getHealth, getLiveness, getServiceInfo } from '@loyalty/shared/contracts/service';
import { Controller } from '@nestjs/common';
import { Database } from '../common/database/database';
import { statement } from '../common/database/sql';
import { Handles, type Answer } from '../common/http/handles';
import { Settings } from '../common/settings/settings';
import { readDemoInfo } from './demo-info';

const ping = statement<[]>('SELECT 1');

@Controller()
export class ServiceController {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
  ) {}

  @Handles(getHealth)
  async health(): Answer<typeof getHealth> {
    await this.database.query(ping);
    return { status: 'ok' };
  }

  @Handles(getLiveness)
  liveness(): Answer<typeof getLiveness> {
    return Promise.resolve({ status: 'ok' });
  }

  @Handles(getServiceInfo)
  async info(): Answer<typeof getServiceInfo> {
    return {
      demo: await readDemoInfo({ database: this.database, settings: this.settings }),
      phoneSignIn: false,
      webMapsKey: this.settings.env.GOOGLE_MAPS_WEB_KEY ?? null,
    };
  }
}
