/** Joins the parts that are present: `Version 2 · 2.4 MB · 8 Jan`. */
export function joinMetadata(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
