import { toMinorUnits } from '@daycomb/core/money';
import type { ChargeRequest, ChargeResult } from '../../terminal/ports';

// Only the fields that are read. Card details and receipts in a response are never stored.

interface ResponseStatus {
  Result?: 'Success' | 'Partial' | 'Failure';
  ErrorCondition?: string;
}

interface PaymentResponse {
  Response?: ResponseStatus;
  SaleData?: { SaleTransactionID?: { TransactionID?: string } };
  POIData?: { POITransactionID?: { TransactionID: string; TimeStamp: string } };
  PaymentResult?: { AmountsResp?: { AuthorizedAmount?: number } };
}

export interface SaleToPoiResponse {
  PaymentResponse?: PaymentResponse;
  DiagnosisResponse?: { POIStatus?: { GlobalStatus?: string } };
  TransactionStatusResponse?: {
    Response?: ResponseStatus;
    RepeatedMessageResponse?: {
      RepeatedResponseMessageBody?: { PaymentResponse?: PaymentResponse };
    };
  };
}

const UNKNOWN_RESULT: ChargeResult = { type: 'unknown' };

/** After any other condition the card may have been charged. */
const PAYMENT_ERROR_RESULTS = new Map<string | undefined, ChargeResult>([
  ['Refusal', { type: 'declined' }],
  ['InvalidCard', { type: 'declined' }],
  ['WrongPIN', { type: 'declined' }],
  ['PaymentRestriction', { type: 'declined' }],
  ['Cancel', { type: 'cancelled' }],
  ['Aborted', { type: 'cancelled' }],
  ['Busy', { type: 'not_charged' }],
  ['MessageFormat', { type: 'not_charged' }],
  ['NotAllowed', { type: 'not_charged' }],
  ['LoggedOut', { type: 'not_charged' }],
  ['UnavailableService', { type: 'not_charged' }],
]);

const STATUS_ERROR_RESULTS = new Map<string | undefined, ChargeResult>([
  ['InProgress', { type: 'in_progress' }],
  ['NotFound', { type: 'not_found' }],
]);

function readApproval(payment: PaymentResponse, charge: ChargeRequest): ChargeResult {
  const authorizedAmount = payment.PaymentResult?.AmountsResp?.AuthorizedAmount;
  const transaction = payment.POIData?.POITransactionID;
  if (!transaction || typeof authorizedAmount !== 'number' || authorizedAmount <= 0) {
    return UNKNOWN_RESULT;
  }
  return {
    type: 'approved',
    // A tip or surcharge that the terminal adds is not a payment of the invoice.
    amount: Math.min(toMinorUnits(authorizedAmount, charge.currency), charge.amount),
    // A refund at the acquirer needs both parts.
    processorRef: `${transaction.TransactionID} ${transaction.TimeStamp}`,
  };
}

export function readPaymentResult(
  payment: PaymentResponse | undefined,
  charge: ChargeRequest,
): ChargeResult {
  if (!payment?.Response) return UNKNOWN_RESULT;
  const { Result, ErrorCondition } = payment.Response;
  if (Result === 'Success' || Result === 'Partial') return readApproval(payment, charge);
  return PAYMENT_ERROR_RESULTS.get(ErrorCondition) ?? UNKNOWN_RESULT;
}

export function readStatusResult(
  status: SaleToPoiResponse['TransactionStatusResponse'],
  charge: ChargeRequest,
): ChargeResult {
  if (status?.Response?.Result !== 'Success') {
    return STATUS_ERROR_RESULTS.get(status?.Response?.ErrorCondition) ?? UNKNOWN_RESULT;
  }
  // Success means only that a payment was found; its own response holds the outcome.
  const payment = status.RepeatedMessageResponse?.RepeatedResponseMessageBody?.PaymentResponse;
  const isSamePayment = payment?.SaleData?.SaleTransactionID?.TransactionID === charge.paymentId;
  return isSamePayment ? readPaymentResult(payment, charge) : UNKNOWN_RESULT;
}
