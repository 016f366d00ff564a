import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

export const TAP_OUTCOMES = ['approve', 'approveHalf', 'decline', 'cancel', 'loseReply'] as const;
export type TapOutcome = (typeof TAP_OUTCOMES)[number];

const ERROR_CONDITIONS: Partial<Record<TapOutcome | 'abort', string>> = {
  decline: 'Refusal',
  cancel: 'Cancel',
  abort: 'Aborted',
};

export interface MessageHeader {
  MessageCategory: string;
  SaleID: string;
  ServiceID: string;
  POIID: string;
}

export interface PaymentRequest {
  SaleData: { SaleTransactionID: { TransactionID: string } };
  PaymentTransaction: { AmountsReq: { Currency: string; RequestedAmount: number } };
}

export interface ReferringRequest {
  MessageReference: Pick<MessageHeader, 'SaleID' | 'ServiceID'>;
}

export interface Transaction {
  header: MessageHeader;
  request: PaymentRequest;
  outcome?: TapOutcome | 'abort';
  response?: object;
}

export function createFailure(ErrorCondition: string) {
  return { Response: { Result: 'Failure', ErrorCondition } };
}

function createPaymentResponse(request: PaymentRequest, outcome: TapOutcome | 'abort'): object {
  const POITransactionID = { TransactionID: randomUUID(), TimeStamp: new Date().toISOString() };
  const identifiers = { SaleData: request.SaleData, POIData: { POITransactionID } };
  const errorCondition = ERROR_CONDITIONS[outcome];
  if (errorCondition) return { ...identifiers, ...createFailure(errorCondition) };

  const { Currency, RequestedAmount } = request.PaymentTransaction.AmountsReq;
  const isPartial = outcome === 'approveHalf';
  const AuthorizedAmount = isPartial ? RequestedAmount / 2 : RequestedAmount;
  return {
    ...identifiers,
    Response: { Result: isPartial ? 'Partial' : 'Success' },
    PaymentResult: { AmountsResp: { Currency, AuthorizedAmount } },
  };
}

/** One terminal. A payment waits until `finishPayment` gives it an outcome. */
export class TerminalSimulator {
  readonly transactions: Transaction[] = [];
  readonly usedServiceIds = new Set<string>();
  isOffline = false;
  /** Drops payment requests before they reach the terminal. */
  losesPaymentRequests = false;
  private readonly events = new EventEmitter();

  get waitingTransaction(): Transaction | undefined {
    return this.transactions.find(({ outcome }) => !outcome);
  }

  /** Resolves to undefined if the response is to be lost. */
  async takePayment(header: MessageHeader, request: PaymentRequest): Promise<object | undefined> {
    if (this.losesPaymentRequests) return undefined;
    if (this.waitingTransaction) return createFailure('Busy');
    const transaction: Transaction = { header, request };
    this.transactions.push(transaction);
    await once(this.events, 'finished');
    return transaction.outcome === 'loseReply' ? undefined : transaction.response;
  }

  finishPayment(outcome: TapOutcome | 'abort'): void {
    const transaction = this.waitingTransaction;
    if (!transaction) return;
    transaction.outcome = outcome;
    transaction.response = createPaymentResponse(transaction.request, outcome);
    this.events.emit('finished');
  }

  abortPayment(request: ReferringRequest): void {
    if (this.findTransaction(request) === this.waitingTransaction) this.finishPayment('abort');
  }

  getStatus(request: ReferringRequest): object {
    const transaction = this.findTransaction(request);
    if (!transaction) return createFailure('NotFound');
    if (!transaction.response) return createFailure('InProgress');
    return {
      Response: { Result: 'Success' },
      RepeatedMessageResponse: {
        MessageHeader: { ...transaction.header, MessageType: 'Response' },
        RepeatedResponseMessageBody: { PaymentResponse: transaction.response },
      },
    };
  }

  private findTransaction({ MessageReference: { SaleID, ServiceID } }: ReferringRequest) {
    return this.transactions.find(
      ({ header }) => header.SaleID === SaleID && header.ServiceID === ServiceID,
    );
  }
}
