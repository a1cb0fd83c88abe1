export interface FileExporter {
  /** Offers `json` as a file in the share sheet. The promise also resolves when the user cancels. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  deleteExportedFiles(): Promise<void>;
}
