import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useClientToday } from '../../hooks/useClients.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { Fill } from '../common/Fill.js';
import { SegmentedControl } from '../common/SegmentedControl.js';
import { ClientDiary } from './ClientDiary.js';
import { ClientHeader } from './ClientHeader.js';
import { ClientPlans } from './ClientPlans.js';
import { ClientWeights } from './ClientWeights.js';

const SECTIONS = [
  { labelKey: 'pro.plans', Content: ClientPlans },
  { labelKey: 'navigation.diary', Content: ClientDiary },
  { labelKey: 'progress.weight', Content: ClientWeights },
];

/** The plans, diary and weight of `client`, read-only and on the client's own calendar. */
export function ClientViewer({ client }) {
  const { t } = useTranslation();
  const today = useClientToday(client);
  const [sectionIndex, setSectionIndex] = useState(0);
  const { Content } = SECTIONS[sectionIndex];

  return (
    <Fill style={styles.container}>
      <Card style={styles.header}>
        <ClientHeader client={client} />
        <SegmentedControl
          label={t('pro.section')}
          options={SECTIONS.map(({ labelKey }, index) => ({ value: index, label: t(labelKey) }))}
          value={sectionIndex}
          onChange={setSectionIndex}
        />
      </Card>
      <Content key={client.id} clientId={client.id} today={today} />
    </Fill>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  header: {
    marginHorizontal: SPACING.md,
    marginTop: SPACING.ms,
    marginBottom: SPACING.xs,
    padding: SPACING.ms,
  },
});
