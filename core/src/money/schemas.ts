import Joi from 'joi';
import { isCurrency } from './currency';

/** In minor units. Sums of thousands of such amounts are still exact in a double. */
export const MAX_AMOUNT = 999_999_999_999;
/** Of a quantity or a tax rate. */
export const MAX_DECIMAL_PLACES = 4;

export const currencySchema = Joi.string()
  .uppercase()
  .custom((code: string, helpers) =>
    isCurrency(code) ? code : helpers.message({ custom: '{#label} must be a code such as GBP' }),
  );

/** Integer minor units of either sign. Add `.min(0)` where a negative amount makes no sense. */
export const amountSchema = Joi.number()
  .strict()
  .integer()
  .custom((amount: number, helpers) =>
    Math.abs(amount) <= MAX_AMOUNT ? amount : helpers.message({ custom: '{#label} is too large' }),
  );

/** Strict, because joi would otherwise round away the extra decimal places. */
export const decimalSchema = Joi.number().strict().precision(MAX_DECIMAL_PLACES);

export const taxRateSchema = decimalSchema.min(0).max(100);
