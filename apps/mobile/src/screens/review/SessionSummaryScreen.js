export default function SessionSummaryScreen() {
  return null;
}
