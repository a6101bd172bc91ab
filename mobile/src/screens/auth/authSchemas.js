import { z } from 'zod';

import { emailField, requiredChoice, requiredText } from '../../utils/fieldSchemas';
import { mobileNumberField } from '../../utils/mobileNumbers';

export const CODE_LENGTH = 6;

export const codeField = z.string().length(CODE_LENGTH, 'validation.code');
export const passwordField = z.string().min(1, 'validation.required');
export const newPasswordField = z.string().min(8, 'validation.passwordLength');

export const emailSchema = z.object({ email: emailField });
export const phoneSchema = z.object({ phone: mobileNumberField });
export const profileSchema = z.object({ name: requiredText, city: requiredChoice });
