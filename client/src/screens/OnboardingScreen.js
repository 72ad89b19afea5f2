import { Screen } from '../components/common/Screen.js';

export function OnboardingScreen() {
  return <Screen />;
}
