import sharp from 'sharp';

/** A phone's photo: stored on its side, with the camera's name in its metadata. */
export function idPhoto() {
  return sharp({ create: { width: 400, height: 640, channels: 3, background: '#7C9CC9' } })
    .withExif({ IFD0: { Make: 'CameraMaker' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}
