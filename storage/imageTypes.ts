export interface Size {
  width: number;
  height: number;
}

export type ImageFormat = 'jpeg' | 'png';

export interface Encoding {
  format: ImageFormat;
  /** From 0 to 1. PNG ignores it. */
  quality: number;
}

export interface EncodedImage extends Size {
  bytes: Uint8Array;
}

/** A temporary copy from the camera or the picker, which still has its EXIF and GPS. */
export interface SourceImage {
  uri: string;
  name: string;
}
