export default function PointsCelebration() {
  return null;
}
