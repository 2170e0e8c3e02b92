interface SavedVersion {
  updatedAt: string;
  /** The note's body or the set's title, or null for a deletion. */
  content: string | null;
}

/** What the devices must end with, derived from the users' actions and not from any request. */
export class ReferenceModel {
  private readonly versionsById = new Map<string, SavedVersion[]>();
  /** Saved note texts that no user has seen and then replaced, deleted or dismissed. */
  readonly requiredTexts = new Set<string>();

  get recordIds(): string[] {
    return [...this.versionsById.keys()];
  }

  recordVersion(id: string, version: SavedVersion): void {
    this.versionsById.set(id, [...(this.versionsById.get(id) ?? []), version]);
  }

  releaseText(text: string | null): void {
    if (text !== null) this.requiredTexts.delete(text);
  }

  /** Returns the content of the newest version. On a tie, whichever arrived first may remain. */
  getAllowedContents(id: string): (string | null)[] {
    const versions = this.versionsById.get(id) ?? [];
    const newestTime = Math.max(...versions.map((version) => Date.parse(version.updatedAt)));
    return versions
      .filter((version) => Date.parse(version.updatedAt) === newestTime)
      .map((version) => version.content);
  }
}
