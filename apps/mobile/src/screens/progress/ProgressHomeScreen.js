export default function ProgressHomeScreen() {
  return null;
}
