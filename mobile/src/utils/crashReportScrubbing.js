/** Applied in order: an earlier pattern may contain a later one. */
const REDACTIONS = [
  [/\?[^\s"']*=[^\s"']*/g, '?[query]'],
  [/eyJ[\w-]+\.[\w-]+\.[\w-]+/g, '[token]'],
  [/[^\s@"'=<>()]+@[^\s@"'=<>()]+\.[a-z]{2,}/gi, '[email]'],
  [/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi, '[id]'],
  [/-?\d{1,3}\.\d{4,}/g, '[coordinate]'],
  [/(\+?55\s?)?\(?\d{2}\)?\s?\d{4,5}-?\d{4}/g, '[phone]'],
  [/\b[A-Z]{3}-?\d[A-Z\d]\d{2}\b/g, '[plate]'],
];

function scrubText(text) {
  return (
    text && REDACTIONS.reduce((result, [pattern, label]) => result.replace(pattern, label), text)
  );
}

/** Keeps only HTTP breadcrumbs, since console and touch breadcrumbs can hold what a user typed. */
export function scrubBreadcrumb({ category, data, level, timestamp, type }) {
  if (type !== 'http') return null;
  const request = {
    method: data?.method,
    status_code: data?.status_code,
    url: scrubText(data?.url),
  };
  return { category, level, timestamp, type, data: request };
}

/** Returns a Sentry event without the user, the device name, or personal data in its texts. */
export function scrubEvent({ user, request, extra, server_name, ...event }) {
  const { name, ...device } = event.contexts?.device ?? {};
  return {
    ...event,
    message: scrubText(event.message),
    contexts: { ...event.contexts, device },
    // Breadcrumbs of the native SDK do not pass through beforeBreadcrumb.
    breadcrumbs: event.breadcrumbs?.map(scrubBreadcrumb).filter(Boolean),
    exception: event.exception && {
      values: event.exception.values?.map((error) => ({ ...error, value: scrubText(error.value) })),
    },
  };
}
