import { AppIdentity } from '../components/about/AppIdentity.js';
import { Citation } from '../components/about/Citation.js';
import { TopicCard } from '../components/about/TopicCard.js';
import { Card } from '../components/common/Card.js';
import { Screen } from '../components/common/Screen.js';
import { DisclaimerList } from '../components/onboarding/DisclaimerList.js';
import { useTranslation } from '../hooks/useTranslation.js';

const FOOD_TABLE_URL = 'https://www.mext.go.jp/a_menu/syokuhinseibun/mext_00001.html';
const COMPENDIUM_URL = 'https://pacompendium.com/';
// A journal citation reads the same in every language.
const COMPENDIUM_CITATION =
  'Herrmann SD, Willis EA, Ainsworth BE, et al. 2024 Adult Compendium of Physical Activities: ' +
  'A third update of the energy costs of human activities. J Sport Health Sci. 2024;13(1):6-12.';

/** The version, the sources of the calorie and exercise figures, and the disclaimer. */
export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <AppIdentity />
      <TopicCard
        icon="restaurant"
        title={t('about.food.title')}
        paragraphs={[t('about.food.estimates'), t('about.food.recipes')]}
      >
        <Citation text={t('about.food.attribution')} url={FOOD_TABLE_URL} />
      </TopicCard>
      <TopicCard
        icon="walk"
        accent="orange"
        title={t('navigation.exercise')}
        paragraphs={[t('about.exercise')]}
      >
        <Citation text={COMPENDIUM_CITATION} url={COMPENDIUM_URL} />
      </TopicCard>
      <Card title={t('about.disclaimer')}>
        <DisclaimerList />
      </Card>
    </Screen>
  );
}
