import Joi from 'joi';
import { userKind } from '../accounts';
import { createConflictError, createInputError, type FieldErrors } from '../errors';
import { amountSchema, currencySchema, taxRateSchema } from '../money';
import { assertPlanFeature, getActivePlan } from '../plans';
import { createRecord, defineCommand, deleteRecord, requireRecord, updateRecord } from '../records';
import { zoneSchema } from '../time';
import { createOptionalTextSchema, idInputSchema, idSchema, textSchema } from '../validation';
import {
  businessKind,
  documentNumbersKind,
  type Business,
  type BusinessFields,
  type DocumentNumbers,
  type NextDocumentNumbers,
} from './business';
import { contactFieldSchemas } from './contactSchemas';
import { requireMembership, requireWriteAccess } from './team/membership';
import { getTeamMemberId, teamMemberKind } from './team/teamMember';

const MAX_OWNED_BUSINESS_COUNT = 10;

export type BusinessSettings = BusinessFields & NextDocumentNumbers;

export const BUSINESS_DEFAULTS = {
  taxRatePct: 0,
  timeZone: 'UTC',
  address: null,
  email: null,
  phone: null,
  taxNumber: null,
  bankDetails: null,
  logoKey: null,
  paymentTermsDays: 14,
  hourlyRate: 0,
  nextQuoteNo: 1,
  nextInvoiceNo: 1,
} satisfies Partial<BusinessSettings>;

const documentNumberSchema = Joi.number().integer().min(1).max(999_999_999);

const settingSchemas = {
  ...contactFieldSchemas,
  name: textSchema.max(100).label('Name'),
  currency: currencySchema.label('Currency'),
  taxRatePct: taxRateSchema.label('Tax rate'),
  timeZone: zoneSchema.label('Time zone'),
  bankDetails: createOptionalTextSchema(500).label('Bank details'),
  logoKey: idSchema.allow(null).label('Logo'),
  paymentTermsDays: Joi.number().integer().min(0).max(365).label('Payment terms'),
  hourlyRate: amountSchema.min(0).label('Hourly rate'),
  nextQuoteNo: documentNumberSchema.label('Next quote number'),
  nextInvoiceNo: documentNumberSchema.label('Next invoice number'),
} satisfies Record<keyof BusinessSettings, Joi.Schema>;

type BusinessPatch = Partial<BusinessSettings> & { id: string };

export const createBusiness = defineCommand<BusinessPatch & Pick<Business, 'name' | 'currency'>>({
  method: 'POST',
  path: '/businesses',
  schema: Joi.object({
    ...settingSchemas,
    id: idSchema.required(),
    name: settingSchemas.name.required(),
    currency: settingSchemas.currency.required(),
  }),
  getChanges(input, { userId, now, records }) {
    const owner = requireRecord(records, userKind, userId);
    assertPlanFeature(getActivePlan(owner, now), 'businessMode');
    if (records.listBy(businessKind, 'ownerId', userId).length >= MAX_OWNED_BUSINESS_COUNT) {
      throw createConflictError(`You can own up to ${MAX_OWNED_BUSINESS_COUNT} businesses.`);
    }

    const { nextQuoteNo, nextInvoiceNo, ...fields } = { ...BUSINESS_DEFAULTS, ...input };
    const { id, name: businessName } = fields;
    const { plan, planExpiresAt, displayName, handle } = owner;
    return [
      createRecord(businessKind, {
        ...fields,
        ownerId: userId,
        plan,
        planExpiresAt,
        createdAt: now,
      }),
      createRecord(documentNumbersKind, {
        id,
        nextQuoteNo,
        nextInvoiceNo,
        lastQuoteNo: 0,
        lastInvoiceNo: 0,
      }),
      createRecord(teamMemberKind, {
        id: getTeamMemberId(id, userId),
        businessId: id,
        userId,
        role: 'owner',
        status: 'active',
        invitedAt: now,
        invitedById: null,
        displayName,
        handle,
        businessName,
      }),
    ];
  },
});

function assertConsistentWithDocuments(
  { currency, nextQuoteNo, nextInvoiceNo }: BusinessPatch,
  business: Business,
  { lastQuoteNo, lastInvoiceNo }: DocumentNumbers,
): void {
  const errors: FieldErrors = {};
  if (nextQuoteNo !== undefined && nextQuoteNo <= lastQuoteNo) {
    errors.nextQuoteNo = `Quote ${lastQuoteNo} has been issued. Choose a higher number.`;
  }
  if (nextInvoiceNo !== undefined && nextInvoiceNo <= lastInvoiceNo) {
    errors.nextInvoiceNo = `Invoice ${lastInvoiceNo} has been issued. Choose a higher number.`;
  }
  if (currency && currency !== business.currency && lastQuoteNo + lastInvoiceNo > 0) {
    errors.currency = `Your quotes and invoices are in ${business.currency}, so it cannot be changed.`;
  }
  if (Object.keys(errors).length > 0) throw createInputError(errors);
}

export const updateBusiness = defineCommand<BusinessPatch>({
  method: 'PATCH',
  path: '/businesses/:id',
  schema: Joi.object({ ...settingSchemas, id: idSchema.required() }),
  getChanges(input, context) {
    const { id, nextQuoteNo, nextInvoiceNo, ...fields } = input;
    const { business } = requireWriteAccess(context, id, 'owner');
    const numbers = requireRecord(context.records, documentNumbersKind, id);
    assertConsistentWithDocuments(input, business, numbers);
    return [
      updateRecord(businessKind, id, fields),
      updateRecord(documentNumbersKind, id, { nextQuoteNo, nextInvoiceNo }),
    ];
  },
});

/** Online only. Foreign keys cascade to everything that the business holds. */
export const deleteBusiness = defineCommand({
  method: 'DELETE',
  path: '/businesses/:id',
  schema: idInputSchema,
  getChanges({ id }, context) {
    requireMembership(context, id, 'owner');
    return [deleteRecord(businessKind, id)];
  },
});
