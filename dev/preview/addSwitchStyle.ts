/** react-native-web ignores `thumbColor` while a switch is on, and draws the thumb teal. */
export function addSwitchStyle(): void {
  const style = document.createElement('style');
  style.textContent = "div:has(+ input[role='switch']) { background-color: white !important; }";
  document.head.append(style);
}
