import { randomBytes } from 'node:crypto';
import { toMajorUnits } from '@daycomb/core/money';
import axios, { isAxiosError } from 'axios';
import type { CardProcessor, ChargeRequest, TerminalAddress } from '../../terminal/ports';
import { readPaymentResult, readStatusResult, type SaleToPoiResponse } from './nexoResponses';

const SALE_ID = 'Daycomb';
/** Acquirers time a payment out after 150 seconds, and ask callers to wait longer. */
const PAYMENT_TIMEOUT_MS = 160_000;
const QUERY_TIMEOUT_MS = 10_000;

interface NexoRequest {
  category: 'Payment' | 'TransactionStatus' | 'Abort' | 'Diagnosis';
  body: object;
  serviceId?: string;
  signal?: AbortSignal;
}

interface NexoReply {
  isUnauthorized: boolean;
  /** Undefined after a network error, an HTTP error or a Reject notification. */
  response?: SaleToPoiResponse;
}

function createServiceId(): string {
  return randomBytes(5).toString('hex');
}

function createMessageReference({ serviceId }: ChargeRequest) {
  return { MessageCategory: 'Payment', SaleID: SALE_ID, ServiceID: serviceId };
}

/** nexo Sale-to-POI 3.0 as JSON. `urlTemplate` may hold `{merchantAccount}` and `{terminalId}`. */
export function createNexoProcessor(urlTemplate: string): CardProcessor {
  async function sendRequest(
    { merchantAccount, apiKey, poiId }: TerminalAddress,
    { category, body, serviceId = createServiceId(), signal }: NexoRequest,
  ): Promise<NexoReply> {
    const url = urlTemplate
      .replace('{merchantAccount}', encodeURIComponent(merchantAccount))
      .replace('{terminalId}', encodeURIComponent(poiId));
    const MessageHeader = {
      ProtocolVersion: '3.0',
      MessageClass: 'Service',
      MessageCategory: category,
      MessageType: 'Request',
      SaleID: SALE_ID,
      ServiceID: serviceId,
      POIID: poiId,
    };
    try {
      const { data } = await axios.post<{ SaleToPOIResponse?: SaleToPoiResponse } | null>(
        url,
        { SaleToPOIRequest: { MessageHeader, [`${category}Request`]: body } },
        {
          headers: { 'X-API-Key': apiKey },
          timeout: category === 'Payment' ? PAYMENT_TIMEOUT_MS : QUERY_TIMEOUT_MS,
          maxRedirects: 0,
          signal,
        },
      );
      return { isUnauthorized: false, response: data?.SaleToPOIResponse };
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      return { isUnauthorized: error.status === 401 || error.status === 403 };
    }
  }

  return {
    createServiceId,

    async checkTerminal(terminal, signal) {
      const body = { HostDiagnosisFlag: false };
      const reply = await sendRequest(terminal, { category: 'Diagnosis', body, signal });
      if (reply.isUnauthorized) return 'unauthorized';
      const globalStatus = reply.response?.DiagnosisResponse?.POIStatus?.GlobalStatus;
      return reply.response && globalStatus !== 'Unreachable' ? 'reachable' : 'unreachable';
    },

    async requestCharge(terminal, charge, signal) {
      const { serviceId, paymentId, createdAt, currency, amount } = charge;
      const body = {
        SaleData: { SaleTransactionID: { TransactionID: paymentId, TimeStamp: createdAt } },
        PaymentTransaction: {
          AmountsReq: { Currency: currency, RequestedAmount: toMajorUnits(amount, currency) },
        },
      };
      const reply = await sendRequest(terminal, { category: 'Payment', body, serviceId, signal });
      if (reply.isUnauthorized) return { type: 'not_charged' };
      return readPaymentResult(reply.response?.PaymentResponse, charge);
    },

    async getChargeStatus(terminal, charge, signal) {
      const body = { MessageReference: createMessageReference(charge) };
      const reply = await sendRequest(terminal, { category: 'TransactionStatus', body, signal });
      return readStatusResult(reply.response?.TransactionStatusResponse, charge);
    },

    async abortCharge(terminal, charge) {
      const body = {
        AbortReason: 'MerchantAbort',
        MessageReference: createMessageReference(charge),
      };
      await sendRequest(terminal, { category: 'Abort', body });
    },
  };
}
