declare module '*.tflite' {
  /** Metro's number for the asset on a phone, and its address in a browser. */
  const asset: number | string;
  export default asset;
}
