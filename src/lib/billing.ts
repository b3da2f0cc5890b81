export type BillingPeriod = 'monthly' | 'yearly';

export interface Product {
  productId: string;
  period: BillingPeriod;
  /** The price as the store formats it for the user. */
  displayPrice: string;
  priceMicros: number;
  currencyCode: string;
}

export interface Entitlement {
  isPro: boolean;
  /** ISO datetime. Null without Pro, and on Google Play, which does not report it to apps. */
  expiresAt: string | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  /** The store waits for a payment or a parent's approval. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Every promise rejects when the store gives no definite answer. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Calls `listener` after a renewal, a refund or an approved pending purchase. */
  subscribeToUpdates(listener: () => void): () => void;
  /** The store page on which the user changes or cancels the subscription. */
  managementUrl: string;
}
