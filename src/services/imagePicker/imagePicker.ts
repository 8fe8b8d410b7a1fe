export interface ImagePicker {
  /**
   * Opens the gallery, then a square crop step. Resolves to the path of a temporary image file, or
   * to null when the user cancels.
   */
  pickSquareImage(): Promise<string | null>;
}
