import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak `text` whenever it changes and, with `isSpokenOnMount`, at first too.
 * React Native's `Text` ignores `aria-live`, and iOS has no live regions.
 */
export function useAnnouncement(text, { isSpokenOnMount } = {}) {
  const previousTextRef = useRef(isSpokenOnMount ? null : text);
  useEffect(() => {
    if (text && text !== previousTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);
}
