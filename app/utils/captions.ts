/** Joins the parts of a caption with a middle dot, without the empty ones. */
export function joinCaption(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
