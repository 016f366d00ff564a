import { validateInput } from '@daycomb/core/validation';
import Joi from 'joi';
import type { ServerFeature } from '../feature';
import type { RateLimit } from '../ports';
import { HOLIDAY_COUNTRIES, listHolidays } from './holidays';

const HOLIDAYS_LIMIT: RateLimit = { name: 'holidays', maxCount: 20, windowSeconds: 60 };

const AREA_CODES = HOLIDAY_COUNTRIES.flatMap((country) => [country, ...country.regions]).map(
  ({ code }) => code,
);

const querySchema = Joi.object<{ country: string; year: number; yearCount: number }>({
  country: Joi.string()
    .uppercase()
    .valid(...AREA_CODES)
    .required()
    .messages({ 'any.only': 'There is no list of holidays for this country' }),
  year: Joi.number().integer().min(2000).max(2070).required(),
  yearCount: Joi.number().integer().min(1).max(7).default(1),
});

export const holidaysFeature: ServerFeature = {
  addRoutes(router, { adapters }) {
    router.get('/holidays/countries', (_request, response) => {
      response.json({ countries: HOLIDAY_COUNTRIES });
    });

    router.get('/holidays', async (request, response) => {
      const { country, year, yearCount } = validateInput(querySchema, request.query);
      await adapters.rateLimiter.consume(HOLIDAYS_LIMIT, response.locals.userId);
      response.json({ holidays: await listHolidays(country, year, yearCount) });
    });
  },
};
