import { mailUnavailable } from '@loyalty/shared/contracts/refusal';
import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { Log } from './log';
import { Refused } from './refused';
import { Settings } from './settings/settings';

const SMTP_WAIT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so that nothing a user wrote can become markup. */
  text: string;
}

/** Sends through the operator's SMTP server. Outside production, with none set, it prints instead. */
@Injectable()
export class Mailer {
  private readonly transport?: Transporter;

  constructor(
    private readonly settings: Settings,
    private readonly log: Log,
  ) {
    const url = settings.env.SMTP_URL;
    const waits = {
      connectionTimeout: SMTP_WAIT_MS,
      greetingTimeout: SMTP_WAIT_MS,
      socketTimeout: SMTP_WAIT_MS,
    };
    if (url) this.transport = createTransport({ url, ...waits });
  }

  async send({ to, subject, text }: Mail): Promise<void> {
    if (!this.transport) {
      if (this.settings.production) throw new Refused(mailUnavailable);
      // The address is cut short because this output is also the log.
      console.log(`Mail to ${to.slice(0, 2)}… (printed, since SMTP_URL is not set)\n${subject}\n${text}\n`);
      return;
    }
    try {
      await this.transport.sendMail({
        from: this.settings.env.MAIL_FROM,
        to: { name: '', address: to },
        subject,
        text,
      });
    } catch (error) {
      this.log.failure('mail failed', error);
      throw new Refused(mailUnavailable);
    }
  }
}
