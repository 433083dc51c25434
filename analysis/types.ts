/** A loaded model with one input and one output. */
export interface LoadedModel {
  /** Calls must not overlap, and the result is valid only until the next one. */
  run(input: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
  close(): void;
}

export interface ModelLabel {
  name: string;
  /** Whether the model's count of it is better than saying 1. */
  counted: boolean;
}
