export interface Billing {
  restore(): Promise<string[]>;
}
