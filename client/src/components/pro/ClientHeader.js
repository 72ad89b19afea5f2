import { toOffsetWallClock } from '@tsugimeshi/core';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Avatar } from '../common/Avatar.js';
import { Fill } from '../common/Fill.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/Row.js';
import { ClientOptionsSheet } from './ClientOptionsSheet.js';

/** The name of a `client` above the private label, or else the link's date, with the options button. */
export function ClientHeader({ client }) {
  const { t, formatDate, formatUserName } = useTranslation();
  const { openSheet } = useOverlay();
  const name = formatUserName(client);
  const linkDateText = t('links.since', {
    date: formatDate(toOffsetWallClock(client.linkedAt, client.utcOffsetMinutes).date, 'medium'),
  });

  return (
    <Row gap="ms">
      <Avatar name={client.displayName} size={44} />
      <Fill>
        <AppText role="heading" aria-level={2} variant="heading" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {client.label ?? linkDateText}
        </AppText>
      </Fill>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('pro.options')}
        onPress={() => openSheet(ClientOptionsSheet, { client, name, subtitle: linkDateText })}
      />
    </Row>
  );
}
