import path from 'node:path';

export const JPEG_PATHS = [1, 2, 3].map((stage) =>
  path.join(__dirname, `../dev/scenarios/images/echeveria-lola-${stage}.jpg`),
);

/** Returns one picked photo per date. `null` stands for a photo without an EXIF date. */
export function createPickedPhotos({ photoPicker }, dates) {
  return dates.map((date, index) =>
    photoPicker.createPickedPhoto(JPEG_PATHS[index % JPEG_PATHS.length], date),
  );
}
