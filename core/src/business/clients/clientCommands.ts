import Joi from 'joi';
import { createRecord, defineCommand, requireRecord, updateRecord } from '../../records';
import { createOptionalTextSchema, idSchema, textSchema } from '../../validation';
import {
  addressFieldSchemas,
  assertCoordinatePair,
  contactFieldSchemas,
  EMPTY_ADDRESS,
} from '../contactSchemas';
import { requireWriteAccess } from '../team/membership';
import { clientKind, type Client, type ClientFields } from './client';

export const CLIENT_DEFAULTS = {
  ...EMPTY_ADDRESS,
  email: null,
  phone: null,
  taxNumber: null,
  notes: null,
  archived: false,
} satisfies Partial<ClientFields>;

export const clientFieldSchemas = {
  ...contactFieldSchemas,
  ...addressFieldSchemas,
  name: textSchema.max(200).label('Name'),
  notes: createOptionalTextSchema(5000).label('Notes'),
  archived: Joi.boolean(),
} satisfies Record<keyof ClientFields, Joi.Schema>;

type ClientPatch = Partial<ClientFields> & { id: string };

export const createClient = defineCommand<ClientPatch & Pick<Client, 'businessId' | 'name'>>({
  method: 'POST',
  path: '/clients',
  schema: Joi.object({
    ...clientFieldSchemas,
    id: idSchema.required(),
    businessId: idSchema.required(),
    name: clientFieldSchemas.name.required(),
  }),
  getChanges(input, context) {
    requireWriteAccess(context, input.businessId, 'admin');
    const client = {
      ...CLIENT_DEFAULTS,
      ...input,
      externalAccountingId: null,
      createdAt: context.now,
    };
    assertCoordinatePair(client);
    return [createRecord(clientKind, client)];
  },
});

export const updateClient = defineCommand<ClientPatch>({
  method: 'PATCH',
  path: '/clients/:id',
  schema: Joi.object({ ...clientFieldSchemas, id: idSchema.required() }),
  getChanges({ id, ...fields }, context) {
    const client = requireRecord(context.records, clientKind, id);
    requireWriteAccess(context, client.businessId, 'admin');
    assertCoordinatePair({ ...client, ...fields });
    return [updateRecord(clientKind, id, fields)];
  },
});
