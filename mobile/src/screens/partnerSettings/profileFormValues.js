import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidPhone } from '@brazilian-utils/brazilian-utils/is-valid-phone';
import { z } from 'zod';

import { requiredChoice, requiredText } from '../../utils/fieldSchemas';
import { formatAlphanumericCnpj, formatBusinessPhone } from '../../utils/partners';

const POSITION_ERROR = 'partnerSettings.invalid.position';

const sharedFields = {
  name: requiredText,
  category: z.string(),
  phone: requiredText.refine((text) => isValidPhone(text), 'partnerSettings.invalid.phone'),
  city: requiredChoice,
  address: requiredText,
  position: z.any().refine(Boolean, POSITION_ERROR),
};

/** A position marked before a change of city is not valid. */
function nestLocation({ city, address, position, ...fields }, context) {
  if (position.cityCode === city.code) return { ...fields, location: { address, ...position } };
  context.addIssue({ code: 'custom', path: ['position'], message: POSITION_ERROR });
  return z.NEVER;
}

export const applicationSchema = z
  .object({
    ...sharedFields,
    cnpj: requiredText.refine(
      (text) => isValidCnpj(text, { version: 2 }),
      'partnerSettings.invalid.cnpj',
    ),
  })
  .transform(nestLocation);

export const profileSchema = z
  .object({ ...sharedFields, description: z.string().trim() })
  .transform(nestLocation);

/** `partner` is null for a first application. */
export function buildProfileValues(partner) {
  const point = partner && { lat: partner.lat, lng: partner.lng };
  return {
    name: partner?.name ?? '',
    category: partner?.category ?? 'workshop',
    description: partner?.description ?? '',
    cnpj: formatAlphanumericCnpj(partner?.cnpj ?? ''),
    phone: formatBusinessPhone(partner?.phone ?? ''),
    city: partner && { code: partner.cityCode, name: partner.city, state: partner.state, ...point },
    address: partner?.address ?? '',
    position: partner && { ...point, cityCode: partner.cityCode },
  };
}
