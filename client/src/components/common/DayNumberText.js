import { AppText } from './AppText.js';

/** The day of the month of `date`, without the suffix that `Intl` adds in CJK languages. */
export function DayNumberText({ date, ...textProps }) {
  return (
    <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} {...textProps}>
      {Number(date.slice(8))}
    </AppText>
  );
}
