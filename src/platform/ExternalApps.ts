export interface SharedContent {
  subject: string;
  text: string;
  /** `FileStorage` paths of existing images. */
  imagePaths: string[];
}

export interface ExternalApps {
  /** Opens the system share sheet. Resolves false when the owner dismisses it. */
  shareContent(content: SharedContent): Promise<boolean>;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
}
