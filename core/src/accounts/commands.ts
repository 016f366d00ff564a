import Joi from 'joi';
import { defineCommand, updateRecord } from '../records';
import { idSchema, textSchema } from '../validation';
import { MESSAGE_POLICIES, userKind, type User } from './user';

export const MAX_REMINDER_MINUTES = 40_320;

/** Accepts a handle as people type it: with a leading @, or in capitals. */
export const handleSchema = textSchema
  .lowercase()
  .replace(/^@/, '')
  .pattern(/^[a-z0-9_]{3,30}$/)
  .message('Use 3 to 30 letters, numbers or underscores')
  .label('Handle');

const displayNameSchema = textSchema.max(60).label('Name');

export type AccountFields = Partial<
  Pick<
    User,
    | 'handle'
    | 'displayName'
    | 'avatarKey'
    | 'messagePolicy'
    | 'readReceipts'
    | 'holidayCountry'
    | 'defaultReminder'
  >
>;

export const updateAccount = defineCommand<AccountFields>({
  method: 'PATCH',
  path: '/me',
  schema: Joi.object({
    handle: handleSchema,
    displayName: displayNameSchema,
    avatarKey: idSchema.allow(null),
    messagePolicy: Joi.valid(...MESSAGE_POLICIES),
    readReceipts: Joi.boolean(),
    holidayCountry: Joi.string()
      .uppercase()
      .pattern(/^[A-Z]{2}(-[A-Z0-9]{1,4})?$/)
      .message('{#label} must be a country code such as GB')
      .allow(null),
    defaultReminder: Joi.number().integer().min(0).max(MAX_REMINDER_MINUTES).allow(null),
  }),
  getChanges: (fields, { userId }) => [updateRecord(userKind, userId, fields)],
});

/** Has its own lane, because it waits for the photo's upload. */
export const updateAvatar = defineCommand<Pick<User, 'avatarKey'>>({
  method: 'PUT',
  path: '/me/avatar',
  getLane: () => 'avatar',
  schema: Joi.object({ avatarKey: idSchema.allow(null).required() }),
  getChanges: updateAccount.getChanges,
});
