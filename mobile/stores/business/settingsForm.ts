import {
  BUSINESS_DEFAULTS,
  createBusiness,
  documentNumbersKind,
  type Business,
  type BusinessSettings,
} from '@daycomb/core/business';
import { isCurrency } from '@daycomb/core/money';
import { useLocale } from '../clock';
import { getRecords, getUser, runCommand } from '../records';
import { createId } from '../runtime';
import { selectBusiness } from './membership';

const FALLBACK_CURRENCY = 'USD';

export function getNewBusinessSettings(): BusinessSettings {
  const { currencyCode, zone } = useLocale.getState();
  return {
    ...BUSINESS_DEFAULTS,
    name: '',
    currency: currencyCode && isCurrency(currencyCode) ? currencyCode : FALLBACK_CURRENCY,
    timeZone: zone,
    email: getUser().email,
  };
}

export function getBusinessSettings(business: Business): BusinessSettings {
  const numbers = getRecords().get(documentNumbersKind, business.id) ?? BUSINESS_DEFAULTS;
  return {
    name: business.name,
    currency: business.currency,
    taxRatePct: business.taxRatePct,
    timeZone: business.timeZone,
    address: business.address,
    email: business.email,
    phone: business.phone,
    taxNumber: business.taxNumber,
    bankDetails: business.bankDetails,
    logoKey: business.logoKey,
    paymentTermsDays: business.paymentTermsDays,
    hourlyRate: business.hourlyRate,
    nextQuoteNo: numbers.nextQuoteNo,
    nextInvoiceNo: numbers.nextInvoiceNo,
  };
}

export async function saveNewBusiness(settings: BusinessSettings): Promise<void> {
  const id = createId();
  runCommand(createBusiness, { ...settings, id });
  await selectBusiness(id);
}

/** `NumberRow` reports a blank input as null, which for a rate means that there is none. */
export function replaceBlankRates(settings: BusinessSettings): BusinessSettings {
  return {
    ...settings,
    taxRatePct: settings.taxRatePct ?? 0,
    hourlyRate: settings.hourlyRate ?? 0,
  };
}
