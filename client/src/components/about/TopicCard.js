import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { Fill } from '../common/Fill.js';
import { IconBadge } from '../common/IconBadge.js';
import { Row } from '../common/Row.js';
import { SectionHeader } from '../common/SectionHeader.js';

/** A card of text: an `icon` beside the `title`, then `paragraphs` and `children`. */
export function TopicCard({ icon, accent, title, paragraphs, children }) {
  // Focusable, so that a keyboard can scroll a screen that holds only text.
  return (
    <Card role="region" aria-label={title} tabIndex={0}>
      <Row gap="ms">
        <IconBadge icon={icon} accent={accent} size={40} />
        <Fill>
          <SectionHeader title={title} />
        </Fill>
      </Row>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} color="textSecondary" selectable>
          {paragraph}
        </AppText>
      ))}
      {children}
    </Card>
  );
}
