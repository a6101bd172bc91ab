/** The icon of each reason, in menu order. */
export const REPORT_REASON_ICONS = {
  spam: 'bullhorn-outline',
  harassment: 'account-alert-outline',
  inappropriate: 'eye-off-outline',
  dangerous: 'alert-outline',
  other: 'dots-horizontal',
};
