/** Joins the parts of a caption such as "BIOL 110 · Tomorrow · 20%", skipping the empty ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
