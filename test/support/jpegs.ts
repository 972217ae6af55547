import sharp from 'sharp';

function inDegreesAndMinutes(value) {
  const degrees = Math.floor(Math.abs(value));
  return `${degrees}/1 ${Math.round((Math.abs(value) - degrees) * 60_000)}/1000 0/1`;
}

/** A real JPEG, tagged as a camera would, in the shape that a file chooser takes. */
export async function jpeg({ at, taken, width = 400, height = 300, orientation = 1 } = {}) {
  const IFD3 = at && {
    GPSLatitudeRef: at.lat < 0 ? 'S' : 'N',
    GPSLatitude: inDegreesAndMinutes(at.lat),
    GPSLongitudeRef: at.lon < 0 ? 'W' : 'E',
    GPSLongitude: inDegreesAndMinutes(at.lon),
  };
  const buffer = await sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withMetadata({ orientation })
    .withExifMerge({ ...(IFD3 && { IFD3 }), ...(taken && { IFD2: { DateTimeOriginal: taken } }) })
    .jpeg()
    .toBuffer();
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
}

const givingFilesTo =
  (name) =>
  async (page, ...files) => {
    const choosing = page.waitForEvent('filechooser');
    await page.getByRole('button', { name }).click();
    await (await choosing).setFiles(await Promise.all(files));
  };

// Both are for the Add photos screen.
export const choosePhotos = givingFilesTo('Choose photos');
export const takePhoto = givingFilesTo('Take one');
