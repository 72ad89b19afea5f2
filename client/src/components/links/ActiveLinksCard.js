import { toWallClock } from '@tsugimeshi/core';
import { StyleSheet } from 'react-native';
import { useIsOnline, useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Avatar } from '../common/Avatar.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { ListRow } from '../common/ListRow.js';
import { EndLinkSheet } from './EndLinkSheet.js';

/** The professionals who can see the dieter's diary through `links`. */
export function ActiveLinksCard({ links }) {
  const { t, formatDate, formatUserName } = useTranslation();
  const { openSheet } = useOverlay();
  const isOnline = useIsOnline();

  function renderLink({ id: linkId, displayName, createdAt }) {
    const name = formatUserName({ displayName });
    return (
      <ListRow
        key={linkId}
        role="group"
        aria-label={name}
        leading={<Avatar name={name} size={40} />}
        title={name}
        subtitle={t('links.since', { date: formatDate(toWallClock(createdAt).date, 'medium') })}
        trailing={
          <Button
            variant="caution"
            isCompact
            label={t('links.end.action')}
            isDisabled={!isOnline}
            style={styles.endButton}
            onPress={() =>
              openSheet(EndLinkSheet, { linkId, name, message: t('links.end.message') })
            }
          />
        }
      />
    );
  }

  return (
    <Card title={t('links.active.title')}>
      {links.map(renderLink)}
      {links.length === 0 && (
        <ListRow
          icon="person"
          title={t('links.active.empty')}
          subtitle={t('links.active.emptyHint')}
        />
      )}
    </Card>
  );
}

// With large text the button's label wraps, which leaves room for the name.
const styles = StyleSheet.create({ endButton: { maxWidth: '40%' } });
