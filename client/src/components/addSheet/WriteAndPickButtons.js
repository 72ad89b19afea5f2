import { Button } from '../common/Button.js';
import { Grid } from '../common/Grid.js';
import { useAiLogAction, usePickAction } from './useLogActions.js';
import { WRITE_METHOD } from './WriteSheet.js';

/** Write and Pick for the meal at `target`, offered where a photo could not be read. */
export function WriteAndPickButtons({ target, onLog }) {
  const writeAction = useAiLogAction(WRITE_METHOD, { target, onLog });
  const pickAction = usePickAction({ target, onLog });
  return (
    <Grid columnCount={2}>
      <Button variant="secondary" isCompact {...writeAction} />
      <Button variant="secondary" isCompact {...pickAction} />
    </Grid>
  );
}
