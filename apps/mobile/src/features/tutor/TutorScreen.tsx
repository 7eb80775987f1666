export function TutorScreen(): null {
  return null;
}
