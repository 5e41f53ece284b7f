export default function GreenPlayScreen() {
  return null;
}
