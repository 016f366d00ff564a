import Joi from 'joi';
import { defineKind, deriveId } from '../records';
import type { Instant } from '../time';
import { idSchema } from '../validation';

/** A business's activation for card payments. Its API key stays on the server. */
export interface CardAccount {
  /** The id of the business. */
  id: string;
  merchantAccount: string;
}

/** A phone that is enrolled to take card payments. */
export interface CardTerminal {
  id: string;
  businessId: string;
  /** The acquirer's id for the phone. */
  poiId: string;
  enrolledAt: Instant;
}

export const cardAccountKind = defineKind<CardAccount>('cardAccount');
export const cardTerminalKind = defineKind<CardTerminal>('cardTerminal');

export function getCardTerminalId(businessId: string, poiId: string): string {
  return deriveId(cardTerminalKind.name, businessId, poiId);
}

export const CHARGE_STATES = [
  'waiting',
  'checking',
  'approved',
  'declined',
  'cancelled',
  'not_charged',
] as const;
export type ChargeState = (typeof CHARGE_STATES)[number];

/** The response of `GET /payments/:id/charge`. */
export interface ChargeStatus {
  state: ChargeState;
  requestedAmount: number;
  /** Lower than `requestedAmount` after a partial approval. */
  amount: number;
  /** Whether the terminal has been silent for so long that a person may enter the outcome. */
  canResolve: boolean;
}

export function isChargeOpen(state: ChargeState): boolean {
  return state === 'waiting' || state === 'checking';
}

export interface CardActivation {
  businessId: string;
  merchantAccount: string;
  apiKey: string;
}

export type CardEnrolment = Pick<CardTerminal, 'businessId' | 'poiId'>;

const acquirerIdSchema = Joi.string()
  .trim()
  .max(100)
  .pattern(/^\w[\w.-]*$/)
  .message('{#label} can have only letters, digits, dots, hyphens and underscores');

export const cardActivationSchema = Joi.object<CardActivation>({
  businessId: idSchema.required(),
  merchantAccount: acquirerIdSchema.required().label('Merchant account'),
  apiKey: Joi.string()
    .trim()
    .max(1000)
    .pattern(/^[!-~]+$/)
    .message('{#label} cannot have spaces or accents. Paste it again')
    .required()
    .label('API key'),
});

export const cardEnrolmentSchema = Joi.object<CardEnrolment>({
  businessId: idSchema.required(),
  poiId: acquirerIdSchema.required().label('Terminal ID'),
});
