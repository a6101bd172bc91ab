import i18n from '.';
import { formatDate } from '../utils/dates';

/** Returns the user's text for an ApiError, or a generic text for any other error. */
export function translateError(error) {
  const params = { ...error?.params };
  if (params.date) params.date = formatDate(params.date);
  return i18n.t([`errors.${error?.code}`, 'errors.internal_error'], params);
}
