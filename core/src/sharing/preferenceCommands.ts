import Joi from 'joi';
import {
  eventFieldSchemas,
  getPreferenceId,
  preferenceKind,
  type PersonalFields,
} from '../calendar';
import { createRecord, defineCommand, updateRecord } from '../records';
import { idSchema } from '../validation';

export const setPreference = defineCommand<PersonalFields & { targetId: string }>({
  method: 'PUT',
  path: '/calendar-preferences/:targetId',
  schema: Joi.object({
    targetId: idSchema.required(),
    categoryId: eventFieldSchemas.categoryId.required(),
    reminders: eventFieldSchemas.reminders.required(),
    travelAlert: eventFieldSchemas.travelAlert.required(),
    travelMode: eventFieldSchemas.travelMode.required(),
  }),
  getChanges({ targetId, ...fields }, { records, userId }) {
    const id = getPreferenceId(targetId, userId);
    if (records.get(preferenceKind, id)) return [updateRecord(preferenceKind, id, fields)];
    return [createRecord(preferenceKind, { id, userId, targetId, ...fields })];
  },
});
