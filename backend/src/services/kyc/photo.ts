import { Refusal } from '@wealth/domain/refusal';

const MAX_MEGAPIXELS = 120;
const STORED_SIDE = 2000;

function refuse(code: string, message: string): Refusal {
  return new Refusal(code, message, { field: 'photo' });
}

async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // Only the decoders for photos run on uploads; SVG, TIFF and the rest stay off.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
  });
  return sharp;
}

function unreadable(upload: Buffer): Refusal {
  return /^ftyp(hei[cxms]|m[is]f1)/.test(upload.toString('latin1', 4, 12))
    ? refuse('photo_heic', 'This photo is in HEIC format. Save it as JPEG and try again.')
    : refuse(
        'photo_unreadable',
        'This file is not a photo that we can read. Use JPEG, PNG or WebP.',
      );
}

/** An upright JPEG without the location and other metadata that cameras add. */
export async function cleanIdPhoto(upload: Buffer): Promise<Buffer> {
  const sharp = await loadSharp();
  try {
    const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
    const { width, height } = await image.metadata();
    if (width * height > MAX_MEGAPIXELS * 1e6) {
      throw refuse('photo_too_large', `Use a photo of at most ${MAX_MEGAPIXELS} megapixels.`);
    }
    return await image
      .autoOrient()
      .resize(STORED_SIDE, STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable(upload);
  }
}
