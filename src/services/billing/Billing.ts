export interface Product {
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** The one-time Pro unlock. Each call rejects when the store gives no definite answer. */
export interface Billing {
  getProduct: () => Promise<Product>;
  buy: () => Promise<PurchaseOutcome>;
  /** Asks the store for earlier purchases, which may prompt for a sign-in. */
  restore: () => Promise<boolean>;
  isEntitled: () => Promise<boolean>;
  /** Reports a completed purchase, including an approved pending one. Returns an unsubscriber. */
  onPurchase: (listener: () => void) => () => void;
}
