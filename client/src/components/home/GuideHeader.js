import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDailyGuide } from '../../hooks/useDailyGuide.js';
import { useOverlay, useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Row.js';
import { Touchable } from '../common/Touchable.js';
import { GuideSheet } from './GuideSheet.js';

/** The guide of `date`, which explains itself when pressed, and the way to My Menu's `slot`. */
export function GuideHeader({ date, slot }) {
  const { t, formatKcal } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const { guideKcal } = useDailyGuide(date);
  const title = t(date === useToday() ? 'guide.today' : 'guide.tomorrow');

  return (
    <Row isWrapping style={styles.header}>
      <Touchable
        accessibilityHint={t('guide.hint')}
        onPress={() => openSheet(GuideSheet, { date, title })}
      >
        <AppText variant="captionStrong" color="textOnBackground">
          {title}
        </AppText>
        <Row gap="xs">
          <AppText variant="title">{formatKcal(guideKcal)}</AppText>
          <Icon name="information-circle-outline" size={20} color="textOnBackground" />
        </Row>
      </Touchable>
      <Button
        variant="secondary"
        isCompact
        icon="book-outline"
        label={t('navigation.myMenu')}
        onPress={() => navigation.navigate('MyMenu', { slot })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });
