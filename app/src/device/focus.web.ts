import type { View } from 'react-native';

/** As a dialog's ref, brings the keyboard's focus into it. */
export function takeFocus(view: View | null): void {
  if (!(view instanceof HTMLElement) || view.contains(document.activeElement)) return;
  const element: HTMLElement = view;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}
