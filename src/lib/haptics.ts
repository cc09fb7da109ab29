import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

export function feelLongPress(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}

export function feelTick(): void {
  void selectionAsync();
}
