import { z } from 'zod';
import { INPUT_LIMITS } from '../services/api/inputLimits.generated';
import type { ApiSchemas } from '../services/api/types';
import { limitLength } from './limitLength';
import type { TicketShow } from './tickets';

const { FeedbackInput, LoginInput, PasswordResetInput, RegistrationInput, TicketInput } =
  INPUT_LIMITS;

const textSchema = z.string().trim();

const emailSchema = limitLength(textSchema, LoginInput.email).check(
  z.email('Enter an e-mail address, like name@example.com'),
);

export const loginSchema = z.object({
  email: emailSchema,
  password: limitLength(z.string(), LoginInput.password, 'Enter your password'),
});

export const displayNameSchema = z.object({
  displayName: limitLength(textSchema, RegistrationInput.displayName, 'Enter your name'),
});

export const registrationSchema = displayNameSchema.extend({
  email: emailSchema,
  password: limitLength(z.string(), RegistrationInput.password),
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  code: limitLength(textSchema, PasswordResetInput.code).nonempty('Enter the code from the e-mail'),
  password: limitLength(z.string(), PasswordResetInput.password),
});

export const DELETION_KEYWORD = 'DELETE';

export const accountDeletionSchema = z.object({
  confirmation: textSchema.refine(
    text => text.toUpperCase() === DELETION_KEYWORD,
    `Type the word ${DELETION_KEYWORD} first`,
  ),
});

export const ticketSchema = z.object({
  show: z.custom<TicketShow>(Boolean, 'Choose the show this ticket is for'),
  seatText: limitLength(textSchema, TicketInput.seatText),
  bookingNo: limitLength(textSchema, TicketInput.bookingNo),
  note: limitLength(textSchema, TicketInput.note),
});

export const feedbackSchema = z.object({
  category: z.custom<ApiSchemas['FeedbackInput']['category']>(),
  text: limitLength(
    textSchema,
    FeedbackInput.text,
    `Write at least ${FeedbackInput.text.minLength} characters`,
  ),
  contactOk: z.boolean(),
});
