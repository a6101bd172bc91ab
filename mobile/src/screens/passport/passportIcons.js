export const ACHIEVEMENT_ICONS = {
  first_bike: 'motorbike',
  first_maintenance: 'oil',
  first_booking: 'calendar-check-outline',
  first_checkin: 'map-marker-check-outline',
  first_trip: 'road-variant',
  first_club: 'shield-star-outline',
  first_post: 'message-text-outline',
  first_review: 'star-outline',
  first_reward: 'gift-outline',
  three_bikes: 'garage-variant',
  ten_maintenances: 'wrench-outline',
  five_bookings: 'handshake-outline',
  ten_checkins: 'camera-outline',
  ten_trips: 'map-marker-path',
  five_reviews: 'star-shooting-outline',
  fifty_checkins: 'image-multiple-outline',
};

export const REASON_ICONS = {
  booking_completed: 'calendar-check-outline',
  maintenance_logged: 'wrench-outline',
  checkin: 'camera-outline',
  review: 'star-outline',
  redeem: 'gift-outline',
};
