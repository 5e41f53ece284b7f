export default function StartingLineScreen() {
  return null;
}
