import { defineKind } from '../../records';
import type { Instant } from '../../time';

/** The coordinates are null for an address that was typed rather than found by place search. */
export interface AddressFields {
  address: string | null;
  lat: number | null;
  lng: number | null;
}

export interface ClientFields extends AddressFields {
  name: string;
  email: string | null;
  phone: string | null;
  taxNumber: string | null;
  notes: string | null;
  archived: boolean;
}

export interface Client extends ClientFields {
  id: string;
  businessId: string;
  externalAccountingId: string | null;
  createdAt: Instant;
}

/** What a worker's device receives in place of the fields that are not contact details. */
export const REDACTED_CLIENT_FIELDS = {
  taxNumber: null,
  notes: null,
  externalAccountingId: null,
} satisfies Partial<Client>;

export const clientKind = defineKind<Client>('client');
