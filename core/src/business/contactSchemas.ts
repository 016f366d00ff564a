import Joi from 'joi';
import { eventFieldSchemas } from '../calendar';
import { createInputError } from '../errors';
import { createOptionalTextSchema, emailSchema } from '../validation';
import type { AddressFields } from './clients/client';

const PHONE_PATTERN = /^(?=\D*\d)\(?\+?[\d\s()./-]+((x|ext\.?)\s?\d+)?$/i;
// A number copied from a contacts app is often wrapped in these invisible direction marks.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export const contactFieldSchemas = {
  email: Joi.alternatives()
    .conditional(Joi.string().trim().valid('', null), {
      then: createOptionalTextSchema(0),
      otherwise: emailSchema,
    })
    .label('Email'),
  phone: createOptionalTextSchema(40)
    .custom((text: string | null, helpers) => {
      const phone = text?.replace(DIRECTION_MARKS, '').replace(/[\u2010-\u2015]/g, '-') ?? null;
      return phone === null || PHONE_PATTERN.test(phone)
        ? phone
        : helpers.message({ custom: '{#label} must be a number such as 020 7946 0123' });
    })
    .label('Phone'),
  address: eventFieldSchemas.locationName.label('Address'),
  taxNumber: createOptionalTextSchema(50).label('Tax number'),
};

export const addressFieldSchemas = {
  address: contactFieldSchemas.address,
  lat: eventFieldSchemas.lat,
  lng: eventFieldSchemas.lng,
} satisfies Record<keyof AddressFields, Joi.Schema>;

export const EMPTY_ADDRESS = { address: null, lat: null, lng: null } satisfies AddressFields;

export function assertCoordinatePair({ lat, lng }: AddressFields): void {
  if ((lat === null) !== (lng === null)) {
    throw createInputError({ address: 'A place needs both a latitude and a longitude.' });
  }
}
