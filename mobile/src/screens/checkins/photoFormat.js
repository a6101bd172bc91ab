export const PHOTO_SIZE = { width: 1080, height: 1350 };
export const PHOTO_ASPECT_RATIO = PHOTO_SIZE.width / PHOTO_SIZE.height;
export const CENTRE_ALIGNMENT = 0.5;
