export interface PaymentOrder {
  /** The idempotency key: a gateway charges once for it, however often it is sent. */
  id: string;
  amountPence: number;
  invoiceNumber: string;
  customerId: string;
}

export type PaymentOutcome =
  | { status: 'succeeded'; reference: string }
  /** `pending` is any answer that settles nothing, silence included. `unknown` is an order that never arrived. */
  | { status: 'declined' | 'pending' | 'unknown' };

export interface PaymentGateway {
  method: 'gateway' | 'simulator';
  charge(order: PaymentOrder): Promise<PaymentOutcome>;
  /** Asks what became of an order, and never charges. */
  lookUp(order: PaymentOrder): Promise<PaymentOutcome>;
}
