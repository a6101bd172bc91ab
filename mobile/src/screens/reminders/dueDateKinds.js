export const DUE_DATE_ICONS = {
  ipva: 'bank-outline',
  licensing: 'file-certificate-outline',
  insurance: 'shield-check-outline',
  cnh: 'card-account-details-outline',
};

export const DUE_DATE_KINDS = Object.keys(DUE_DATE_ICONS);

/** The CNH belongs to the rider, so every bike shows the same one. */
export const belongsToBike = (kind) => kind !== 'cnh';

export function findDueDate(dueDates, kind, bikeId) {
  return dueDates.find(
    (dueDate) => dueDate.kind === kind && (!belongsToBike(kind) || dueDate.bikeId === bikeId),
  );
}
