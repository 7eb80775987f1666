export default function EmptyIcon() {
  return null;
}
