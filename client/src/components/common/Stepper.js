import { IconButton } from './IconButton.js';
import { Row } from './Row.js';

/** `children` between two arrows. `previous` and `next` are each `{label, isDisabled, onPress}`. */
export function Stepper({ previous, next, iconSize = 20, children, ...rowProps }) {
  return (
    <Row {...rowProps}>
      <IconButton icon="chevron-back" size={iconSize} {...previous} />
      {children}
      <IconButton icon="chevron-forward" size={iconSize} {...next} />
    </Row>
  );
}
