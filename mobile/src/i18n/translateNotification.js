import i18n from '.';

/** Returns `{ title, body }`. A kind that is newer than this build gets a generic text. */
export function translateNotification({ kind, params }) {
  const translatePart = (part) =>
    i18n.t([`notificationKinds.${kind}.${part}`, `notifications.unknownKind.${part}`], {
      ...params,
    });
  return { title: translatePart('title'), body: translatePart('body') };
}
