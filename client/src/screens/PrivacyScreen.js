import { TopicCard } from '../components/about/TopicCard.js';
import { Screen } from '../components/common/Screen.js';
import { useTranslation } from '../hooks/useTranslation.js';

const TOPICS = [
  {
    topic: 'storage',
    icon: 'server',
    accent: 'primary',
    points: ['server', 'signIn', 'phone', 'tracking'],
  },
  { topic: 'access', icon: 'people', accent: 'blue', points: ['owner', 'professional', 'viewer'] },
  { topic: 'photos', icon: 'images', accent: 'purple', points: ['metadata', 'body'] },
  { topic: 'ai', icon: 'sparkles', accent: 'blue', points: ['input'] },
  { topic: 'deletion', icon: 'trash', accent: 'orange', points: ['account', 'photos', 'backups'] },
];

/** Says what is stored and who sees it. It opens before sign-in too. */
export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.privacy.title')}>
      {TOPICS.map(({ topic, points, ...badgeProps }) => (
        <TopicCard
          key={topic}
          title={t(`about.privacy.${topic}.title`)}
          paragraphs={points.map((point) => t(`about.privacy.${topic}.${point}`))}
          {...badgeProps}
        />
      ))}
    </Screen>
  );
}
