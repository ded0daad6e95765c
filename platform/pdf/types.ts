export interface PdfExporter {
  /** Prints `html` and opens the share sheet. `name` has no extension, and may hold any user text. */
  sharePdf(name: string, html: string): Promise<void>;
}
