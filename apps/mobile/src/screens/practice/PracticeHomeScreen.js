export default function PracticeHomeScreen() {
  return null;
}
