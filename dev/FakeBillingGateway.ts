import type { BillingGateway, StorePlan } from '@/services/gateways';

const PRICE = 'CA$12.99';

/** Each id is a receipt that the development server's FakeReceiptVerifier accepts. */
const PLANS: StorePlan[] = [
  { id: 'fake-active', title: 'Plus, monthly', monthlyPrice: PRICE },
  { id: 'fake-past-due', title: 'Test: payment failed', monthlyPrice: PRICE },
  { id: 'fake-cancelled', title: 'Test: ends in 2 minutes', monthlyPrice: PRICE },
  { id: 'fake-expired', title: 'Test: expired', monthlyPrice: PRICE },
];

export class FakeBillingGateway implements BillingGateway {
  private lastReceipt: string | null = null;

  getPlans(): Promise<StorePlan[]> {
    return Promise.resolve(PLANS);
  }

  purchase(plan: StorePlan): Promise<string | null> {
    this.lastReceipt = plan.id;
    return this.restore();
  }

  restore(): Promise<string | null> {
    return Promise.resolve(this.lastReceipt);
  }
}
