import type { Request, Response } from 'express';
import Joi from 'joi';
import {
  createFailure,
  type MessageHeader,
  type PaymentRequest,
  type ReferringRequest,
  type TerminalSimulator,
} from './terminalSimulator';

export const TERMINAL_API_KEY = 'dev-api-key';

interface SaleToPoiRequest {
  MessageHeader: MessageHeader;
  PaymentRequest?: PaymentRequest;
  TransactionStatusRequest?: ReferringRequest;
  AbortRequest?: ReferringRequest;
}

function requireForCategory(category: string, keys: Joi.SchemaMap): Joi.Schema {
  return Joi.object(keys).when('MessageHeader.MessageCategory', {
    is: category,
    otherwise: Joi.forbidden(),
  });
}

const ServiceID = Joi.string().alphanum().max(10);
const MessageReference = { MessageCategory: 'Payment', SaleID: Joi.string(), ServiceID };

const envelopeSchema = Joi.object<{ SaleToPOIRequest: SaleToPoiRequest }>({
  SaleToPOIRequest: Joi.object({
    MessageHeader: {
      ProtocolVersion: '3.0',
      MessageClass: 'Service',
      MessageCategory: Joi.valid('Payment', 'TransactionStatus', 'Abort', 'Diagnosis'),
      MessageType: 'Request',
      SaleID: Joi.string(),
      ServiceID,
      POIID: Joi.valid(Joi.ref('$poiId')),
    },
    PaymentRequest: requireForCategory('Payment', {
      SaleData: {
        SaleTransactionID: { TransactionID: Joi.string(), TimeStamp: Joi.string().isoDate() },
      },
      PaymentTransaction: {
        AmountsReq: { Currency: /^[A-Z]{3}$/, RequestedAmount: Joi.number().min(0).less(1e8) },
      },
    }),
    TransactionStatusRequest: requireForCategory('TransactionStatus', { MessageReference }),
    AbortRequest: requireForCategory('Abort', { MessageReference, AbortReason: Joi.string() }),
    DiagnosisRequest: requireForCategory('Diagnosis', { HostDiagnosisFlag: Joi.boolean() }),
  }),
}).prefs({ presence: 'required', convert: false });

/** A message that is malformed or cannot be delivered gets HTTP 200 with this notification. */
function createReject(EventDetails: string) {
  const TimeStamp = new Date().toISOString();
  return {
    SaleToPOIRequest: { EventNotification: { EventToNotify: 'Reject', EventDetails, TimeStamp } },
  };
}

function getResponseBody(terminal: TerminalSimulator, message: SaleToPoiRequest) {
  const { MessageHeader, PaymentRequest, TransactionStatusRequest } = message;
  if (terminal.usedServiceIds.has(MessageHeader.ServiceID)) return createFailure('NotAllowed');
  terminal.usedServiceIds.add(MessageHeader.ServiceID);

  if (PaymentRequest) return terminal.takePayment(MessageHeader, PaymentRequest);
  if (TransactionStatusRequest) return terminal.getStatus(TransactionStatusRequest);
  const GlobalStatus = terminal.waitingTransaction ? 'Busy' : 'OK';
  return { Response: { Result: 'Success' }, POIStatus: { GlobalStatus } };
}

export async function handleNexoRequest(
  terminal: TerminalSimulator,
  request: Request,
  response: Response,
): Promise<unknown> {
  if (request.get('X-API-Key') !== TERMINAL_API_KEY) return response.sendStatus(401);
  const envelope = envelopeSchema.validate(request.body, { context: request.params });
  if (envelope.error) return response.json(createReject(envelope.error.message));
  if (terminal.isOffline) return response.json(createReject('The device is not connected.'));

  const message = envelope.value.SaleToPOIRequest;
  if (message.AbortRequest) {
    terminal.abortPayment(message.AbortRequest);
    return response.end();
  }
  const body = await getResponseBody(terminal, message);
  if (!body) return response.destroy();
  return response.json({
    SaleToPOIResponse: {
      MessageHeader: { ...message.MessageHeader, MessageType: 'Response' },
      [`${message.MessageHeader.MessageCategory}Response`]: body,
    },
  });
}
