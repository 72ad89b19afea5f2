import { StyleSheet } from 'react-native';
import { useAccountRefresh } from '../../hooks/useAccountRefresh.js';
import { useAiAvailability } from '../../hooks/useAiAvailability.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Notice } from '../common/Notice.js';
import { Row } from '../common/Row.js';
import { AiOfflineNotice } from './AiOfflineNotice.js';
import { UpgradeButton } from './UpgradeButton.js';

/** Says why AI cannot be used now, or else what it costs (`costText`) and how many uses there are. */
export function AiStatus({ needsPhotoReader, costText }) {
  const { t } = useTranslation();
  const { refusalCode, availableCount, period } = useAiAvailability({ needsPhotoReader });
  useAccountRefresh();

  if (refusalCode === 'ai_offline') return <AiOfflineNotice />;
  if (refusalCode) {
    return (
      <Notice accent="blue" message={t(`errors.code.${refusalCode}`)}>
        {refusalCode === 'ai_free_limit' && <UpgradeButton variant="secondary" isCompact />}
      </Notice>
    );
  }
  const countText = period && t(`subscription.available.${period}`, { count: availableCount });
  return (
    <Row style={styles.row}>
      <Icon name="sparkles" size={14} color="blue" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {[costText ?? t('subscription.cost'), countText].filter(Boolean).join(' · ')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' }, text: { flexShrink: 1 } });
