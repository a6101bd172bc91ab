import * as Haptics from 'expo-haptics';

/** A device without a vibration motor rejects; feedback is optional. */
function ignoreRejection(promise) {
  promise.catch(() => {});
}

export default {
  playSelection: () => ignoreRejection(Haptics.selectionAsync()),
  playSuccess: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  playError: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
