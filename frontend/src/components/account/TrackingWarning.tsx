export function TrackingWarning() {
  return null;
}
