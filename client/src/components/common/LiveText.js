import { Children, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText.js';

const getPlainText = (children) =>
  Children.toArray(children)
    .map((child) => (child.props ? getPlainText(child.props.children) : child))
    .join('');

/**
 * An `AppText` that a screen reader speaks when it changes and, with `isAlert`, when it appears.
 * React Native's `Text` ignores `aria-live`, and iOS has no live regions.
 */
export function LiveText({ isAlert, ...textProps }) {
  const text = getPlainText(textProps.children);
  const announcedTextRef = useRef(isAlert ? null : text);

  useEffect(() => {
    if (text !== announcedTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    announcedTextRef.current = text;
  }, [text]);

  return <AppText role={isAlert ? 'alert' : undefined} aria-live="polite" {...textProps} />;
}
