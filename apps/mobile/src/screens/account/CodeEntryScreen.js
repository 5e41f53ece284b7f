export default function CodeEntryScreen() {
  return null;
}
