export default function ProfileHomeScreen() {
  return null;
}
