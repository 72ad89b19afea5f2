import { StyleSheet } from 'react-native';

const styleSheets = {};

/** Returns one shared style for each `color` and `textAlign`; an inline one is processed at each use. */
export const getTextColorStyle = (color, textAlign) =>
  (styleSheets[`${color}:${textAlign}`] ??= StyleSheet.create({ text: { color, textAlign } })).text;
