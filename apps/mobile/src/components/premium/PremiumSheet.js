export default function PremiumSheet() {
  return null;
}
