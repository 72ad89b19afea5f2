import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from './Button.js';
import { Grid } from './Grid.js';

/** The footer of a record's editor: Save, and Delete if `onDelete` is given. */
export function EditorButtons({ onSave, onDelete }) {
  const { t } = useTranslation();
  return (
    <Grid columnCount={onDelete ? 2 : 1}>
      {Boolean(onDelete) && (
        <Button
          variant="caution"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={onDelete}
        />
      )}
      <Button label={t('common.save')} onPress={onSave} />
    </Grid>
  );
}
