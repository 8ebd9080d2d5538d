import type { Clock } from '../../src/utils/services/Clock';

export class FakeClock implements Clock {
  /** Noon on Saturday 10 July 2027 in the default `timeZone`. */
  now = new Date('2027-07-10T10:00:00Z');
  timeZone = 'Europe/Berlin';

  getNow(): Date {
    return this.now;
  }

  getTimeZone(): string {
    return this.timeZone;
  }
}
