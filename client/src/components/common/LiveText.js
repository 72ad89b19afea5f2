import { Children } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { AppText } from './AppText.js';

const getPlainText = (children) =>
  Children.toArray(children)
    .map((child) => (child.props ? getPlainText(child.props.children) : child))
    .join('');

/** An `AppText` that a screen reader speaks when it changes and, with `isAlert`, when it appears. */
export function LiveText({ isAlert, ...textProps }) {
  useAnnouncement(getPlainText(textProps.children), { isSpokenOnMount: isAlert });
  return <AppText role={isAlert ? 'alert' : undefined} aria-live="polite" {...textProps} />;
}
