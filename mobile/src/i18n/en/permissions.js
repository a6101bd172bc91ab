export default {
  allow: 'Allow',
  notNow: 'Not now',
  camera: {
    title: 'Use the camera',
    reason: 'To photograph invoices, bikes and stops, and to read QR codes.',
    deniedTitle: 'No camera permission',
    deniedMessage:
      'You can still choose photos from the gallery and type codes. To use the camera, allow it in Settings.',
  },
  photos: {
    title: 'Use your photos',
    reason: 'To attach the photos you choose. The others stay on your phone.',
    deniedTitle: 'No photo permission',
    deniedMessage: 'You can still take a new photo. To use the gallery, allow it in Settings.',
  },
  location: {
    title: 'Use your location',
    reason: 'To find nearby workshops, plan routes and mark check-ins, only while the app is open.',
    deniedTitle: 'No location permission',
    deniedMessage: 'You can still choose a city. To use your position, allow it in Settings.',
  },
  notifications: {
    title: 'Get alerts',
    reason: 'To remind you of maintenance and tell you about your bookings and clubs.',
    deniedTitle: 'No notification permission',
    deniedMessage: 'Updates still appear inside the app. To get reminders, allow them in Settings.',
  },
};
