/** The system share sheet. Each promise also resolves when the user cancels. */
export interface Sharing {
  shareLink(title: string, url: string): Promise<void>;
  shareText(message: string): Promise<void>;
}
