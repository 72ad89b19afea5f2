import { AppText } from './AppText.js';
import { Fill } from './Fill.js';
import { Row } from './Row.js';

/** A second-level heading with an optional `trailing` element. */
export function SectionHeader({ title, trailing }) {
  return (
    <Row>
      <Fill>
        <AppText role="heading" aria-level={2} variant="section">
          {title}
        </AppText>
      </Fill>
      {trailing}
    </Row>
  );
}
