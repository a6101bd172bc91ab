import { z } from 'zod';

import { requiredChoice } from '../../utils/fieldSchemas';

export const MAX_CAPTION_LENGTH = 280;

export const checkinSchema = z.object({
  photo: z.any().refine(Boolean, 'checkins.photoRequired'),
  caption: z.string().trim(),
  place: requiredChoice,
});

/** Takes the route params of CheckinFormScreen. */
export function buildCheckinValues({ checkin, queuedItem, place }) {
  if (checkin) {
    const { photo, caption, lat, lng, cityName, isCity } = checkin;
    return { photo, caption, place: { lat, lng, cityName, isCity, isStored: true } };
  }
  const queuedPhoto = queuedItem?.files[0];
  return {
    photo: queuedPhoto?.uri ? queuedPhoto : null,
    caption: queuedItem?.body.caption ?? '',
    place: place ? { ...place, isCurrentPosition: false } : null,
  };
}
