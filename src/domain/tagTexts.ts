export const TAG_FIELDS = ['title', 'artist', 'album', 'comment'] as const;

export type TagField = (typeof TAG_FIELDS)[number];
/** An absent tag is an empty string. */
export type TagTexts = Record<TagField, string>;

export function getTagTexts(tags: Record<TagField, string | null>): TagTexts {
  const { title, artist, album, comment } = tags;
  return { title: title ?? '', artist: artist ?? '', album: album ?? '', comment: comment ?? '' };
}

/**
 * Returns the trimmed texts of `draft` that differ from `initial`. Writing an unedited field would
 * merge its several values into one, or turn a file name into a title.
 */
export function getEditedTexts(initial: TagTexts, draft: Partial<TagTexts>): Partial<TagTexts> {
  const editedTexts: Partial<TagTexts> = {};
  for (const field of TAG_FIELDS) {
    const text = draft[field]?.trim();
    if (text !== undefined && text !== initial[field].trim()) {
      editedTexts[field] = text;
    }
  }
  return editedTexts;
}
