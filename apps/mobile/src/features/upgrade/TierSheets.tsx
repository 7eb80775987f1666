export function TierSheets(): null {
  return null;
}
