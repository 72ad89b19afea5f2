export function TreatDayScheduler() {
  return null;
}
